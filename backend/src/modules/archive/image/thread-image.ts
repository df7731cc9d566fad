import sharp from 'sharp';

import { HttpError } from '../../../shared/errors/http-error.js';
import { MARK_FILE } from '../../static-page/page-renderer.js';
import type { ArchiveContent, ArchiveRow } from '../archive-content.js';
import { joinBlocks, offsetBlock, overlayBlocks, rasterizeBlock, stackBlocks } from './block.js';
import type { Block } from './block.js';
import { COLORS } from './colors.js';
import { renderEntry, renderNotice } from './post-block.js';
import { renderRectangle } from './shape-blocks.js';
import { renderText } from './text-block.js';

const IMAGE_WIDTH = 1080;
const MAX_IMAGE_HEIGHT = 60_000;
const MARGIN = 44;
const CONTENT_WIDTH = IMAGE_WIDTH - 2 * MARGIN;
const INDENT_WIDTH = 32;
const RAIL_WIDTH = 5;
const SEPARATOR_HEIGHT = 2;
const MARK_SIZE = 92;
const MARK_GAP = 30;
const LINE_GAP = 12;

async function renderHeader(time: string): Promise<Block> {
  const textWidth = CONTENT_WIDTH - MARK_SIZE - MARK_GAP;
  const lines = [
    await renderText('Dogear', 'title', textWidth),
    await renderText(`Bluesky thread, archived ${time}`, 'caption', textWidth),
  ];
  const mark = await rasterizeBlock(sharp(MARK_FILE).resize(MARK_SIZE));
  const content = joinBlocks(mark, stackBlocks(lines, LINE_GAP), MARK_GAP);
  const size = { width: IMAGE_WIDTH, height: content.height + 2 * MARGIN };
  return overlayBlocks([
    renderRectangle(size, COLORS.accentTint),
    offsetBlock(content, MARGIN, MARGIN),
  ]);
}

/** Adds the margins around `content` and a separator above it. */
function frameRow(content: Block): Block {
  const separator = renderRectangle(
    { width: IMAGE_WIDTH, height: SEPARATOR_HEIGHT },
    COLORS.border,
  );
  const row = overlayBlocks([separator, offsetBlock(content, MARGIN, MARGIN)]);
  return { ...row, height: row.height + MARGIN };
}

async function renderRow(row: ArchiveRow, imageDirectory: string): Promise<Block> {
  const { entry, indentLevel, isFocused } = row;
  const indent = indentLevel * INDENT_WIDTH;
  const post = await renderEntry(entry, {
    width: CONTENT_WIDTH - indent,
    imageDirectory,
    isFocused,
  });
  const rail = renderRectangle({ width: RAIL_WIDTH, height: post.height }, COLORS.border);
  const rails = Array.from({ length: indentLevel }, (_, level) =>
    offsetBlock(rail, level * INDENT_WIDTH, 0),
  );
  return frameRow(overlayBlocks([...rails, offsetBlock(post, indent, 0)]));
}

/** Draws the thread as one JPEG. Image paths are relative to `imageDirectory`. */
export async function renderThreadImage(
  { rows, isTruncated, time }: ArchiveContent,
  imageDirectory: string,
): Promise<Buffer> {
  const blocks = [await renderHeader(time)];
  for (const row of rows) {
    blocks.push(await renderRow(row, imageDirectory));
    if (stackBlocks(blocks, 0).height > MAX_IMAGE_HEIGHT) {
      throw new HttpError(413, 'PAYLOAD_TOO_LARGE', `The height exceeds ${MAX_IMAGE_HEIGHT} px`);
    }
  }
  if (isTruncated) {
    blocks.push(
      frameRow(await renderNotice('This thread has more posts on Bluesky.', CONTENT_WIDTH)),
    );
  }

  const { height, layers } = stackBlocks(blocks, 0);
  return sharp({
    create: { width: IMAGE_WIDTH, height, channels: 3, background: COLORS.background },
  })
    .composite(layers)
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
