import sharp from 'sharp';

import { offsetBlock, overlayBlocks, rasterizeBlock } from './block.js';
import type { Block } from './block.js';
import { COLORS } from './colors.js';

export const CORNER_RADIUS = 35;
export const PANEL_PADDING = 32;
const BORDER_WIDTH = 3;

interface Size {
  width: number;
  height: number;
}

function buildRectangleSvg(
  { width, height }: Size,
  radius: number,
  fill: string,
  stroke = fill,
): Buffer {
  const inset = BORDER_WIDTH / 2;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect x="${inset}" y="${inset}" width="${width - BORDER_WIDTH}" height="${height - BORDER_WIDTH}"
        rx="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="${BORDER_WIDTH}"/>
    </svg>`,
  );
}

export function renderRectangle({ width, height }: Size, color: string): Block {
  const input = { create: { width, height, channels: 3, background: color } } as const;
  return { width, height, layers: [{ input, left: 0, top: 0 }] };
}

/** Crops the image in `file` to `size` and rounds its corners. */
export function renderPhoto(file: string, size: Size, radius: number): Promise<Block> {
  const mask = buildRectangleSvg(size, radius, 'black');
  return rasterizeBlock(
    sharp(file)
      .resize(size)
      .composite([{ input: mask, blend: 'dest-in' }]),
  );
}

export function renderAvatar(file: string | undefined, diameter: number): Promise<Block> {
  const size = { width: diameter, height: diameter };
  if (file) return renderPhoto(file, size, diameter / 2);
  return rasterizeBlock(sharp(buildRectangleSvg(size, diameter / 2, COLORS.border)));
}

/** Draws a rounded panel around `content`, which must fit within `width` minus the padding. */
export async function renderPanel(
  content: Block,
  width: number,
  variant: 'filled' | 'outlined',
): Promise<Block> {
  const size = { width, height: content.height + 2 * PANEL_PADDING };
  const svg =
    variant === 'filled'
      ? buildRectangleSvg(size, CORNER_RADIUS, COLORS.control)
      : buildRectangleSvg(size, CORNER_RADIUS, 'none', COLORS.border);
  const frame = await rasterizeBlock(sharp(svg));
  return overlayBlocks([frame, offsetBlock(content, PANEL_PADDING, PANEL_PADDING)]);
}
