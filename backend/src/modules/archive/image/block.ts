import type { OverlayOptions, Sharp } from 'sharp';

type Layer = OverlayOptions & { left: number; top: number };

/** A drawing whose layers are positioned from its top left corner. Sizes are in pixels. */
export interface Block {
  width: number;
  height: number;
  layers: Layer[];
}

export const EMPTY_BLOCK: Block = { width: 0, height: 0, layers: [] };

export async function rasterizeBlock(image: Sharp): Promise<Block> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return {
    width,
    height,
    layers: [{ input: data, raw: { width, height, channels }, left: 0, top: 0 }],
  };
}

export function offsetBlock(block: Block, left: number, top: number): Block {
  return {
    width: block.width + left,
    height: block.height + top,
    layers: block.layers.map((layer) => ({
      ...layer,
      left: layer.left + left,
      top: layer.top + top,
    })),
  };
}

/** Draws `blocks` over one another, the first at the back. */
export function overlayBlocks(blocks: Block[]): Block {
  return {
    width: Math.max(0, ...blocks.map(({ width }) => width)),
    height: Math.max(0, ...blocks.map(({ height }) => height)),
    layers: blocks.flatMap(({ layers }) => layers),
  };
}

/** Places `blocks` below one another. An absent or empty block takes no gap. */
export function stackBlocks(blocks: (Block | undefined)[], gap: number): Block {
  const placedBlocks: Block[] = [];
  let top = 0;
  for (const block of blocks) {
    if (!block?.height) continue;
    placedBlocks.push(offsetBlock(block, 0, top));
    top += block.height + gap;
  }
  return overlayBlocks(placedBlocks);
}

/** Places `trailing` after `leading` and centres them vertically. */
export function joinBlocks(leading: Block, trailing: Block, gap: number): Block {
  const height = Math.max(leading.height, trailing.height);
  return overlayBlocks([
    offsetBlock(leading, 0, Math.floor((height - leading.height) / 2)),
    offsetBlock(trailing, leading.width + gap, Math.floor((height - trailing.height) / 2)),
  ]);
}
