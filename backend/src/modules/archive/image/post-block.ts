import path from 'node:path';

import sharp from 'sharp';

import type { PageCard, PageEntry, PagePost } from '../../static-page/page-post.js';
import { joinBlocks, offsetBlock, overlayBlocks, stackBlocks } from './block.js';
import type { Block } from './block.js';
import {
  CORNER_RADIUS,
  PANEL_PADDING,
  renderAvatar,
  renderPanel,
  renderPhoto,
} from './shape-blocks.js';
import { renderText, renderTextRuns } from './text-block.js';

const AVATAR_DIAMETER = 100;
const SECTION_GAP = 28;
const LINE_GAP = 14;
const GRID_GAP = 8;
/** A single image is at most this many times as tall as it is wide. */
const MAX_HEIGHT_RATIO = 1.5;
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*(?=\p{L})[\p{Script=Arabic}\p{Script=Hebrew}]/u;

interface PostLayout {
  width: number;
  /** The directory to which the post's image paths are relative. */
  imageDirectory: string;
  isFocused?: boolean;
}

async function renderLabelPair(title: string, caption: string, width: number): Promise<Block> {
  const lines = [
    await renderText(title, 'name', width),
    await renderText(caption, 'caption', width),
  ];
  return stackBlocks(lines, LINE_GAP);
}

export async function renderNotice(notice: string, width: number): Promise<Block> {
  return renderPanel(
    await renderText(notice, 'caption', width - 2 * PANEL_PADDING),
    width,
    'filled',
  );
}

async function renderByline(post: PagePost, { width, imageDirectory }: PostLayout): Promise<Block> {
  const avatarFile = post.avatarPath && path.join(imageDirectory, post.avatarPath);
  const labelWidth = width - AVATAR_DIAMETER - SECTION_GAP;
  return joinBlocks(
    await renderAvatar(avatarFile, AVATAR_DIAMETER),
    await renderLabelPair(post.authorName, `@${post.handle} · ${post.time}`, labelWidth),
    SECTION_GAP,
  );
}

async function renderBody(
  { textRuns }: PagePost,
  { width, isFocused }: PostLayout,
): Promise<Block> {
  const block = await renderTextRuns(textRuns, isFocused ? 'large' : 'body', width);
  const isRightToLeft = RIGHT_TO_LEFT_PATTERN.test(textRuns.map(({ text }) => text).join(''));
  return isRightToLeft ? offsetBlock(block, Math.max(0, width - block.width), 0) : block;
}

async function renderSinglePhoto(file: string, width: number): Promise<Block> {
  const metadata = await sharp(file).metadata();
  const height = Math.ceil(width * Math.min(metadata.height / metadata.width, MAX_HEIGHT_RATIO));
  return renderPhoto(file, { width, height }, CORNER_RADIUS);
}

async function renderPhotos(post: PagePost, { width, imageDirectory }: PostLayout): Promise<Block> {
  const files = post.images.flatMap((image) =>
    image.path ? path.join(imageDirectory, image.path) : [],
  );
  if (files.length === 1 && files[0]) return renderSinglePhoto(files[0], width);

  const side = Math.floor((width - GRID_GAP) / 2);
  const cells = files.map(async (file, index) => {
    const column = index % 2;
    const isAloneInRow = column === 0 && index === files.length - 1;
    const size = { width: isAloneInRow ? width : side, height: side };
    const photo = await renderPhoto(file, size, CORNER_RADIUS);
    return offsetBlock(
      photo,
      column * (side + GRID_GAP),
      Math.floor(index / 2) * (side + GRID_GAP),
    );
  });
  return overlayBlocks(await Promise.all(cells));
}

async function renderCard({ title, caption }: PageCard, width: number): Promise<Block> {
  const labels = await renderLabelPair(title, caption, width - 2 * PANEL_PADDING);
  return renderPanel(labels, width, 'outlined');
}

async function renderQuote(
  quote: PageEntry,
  { width, imageDirectory }: PostLayout,
): Promise<Block> {
  if ('notice' in quote) return renderNotice(quote.notice, width);
  const content = await renderEntry(quote, { width: width - 2 * PANEL_PADDING, imageDirectory });
  return renderPanel(content, width, 'outlined');
}

export async function renderEntry(entry: PageEntry, layout: PostLayout): Promise<Block> {
  const { width } = layout;
  if ('notice' in entry) return renderNotice(entry.notice, width);

  const { post } = entry;
  const sections = await Promise.all([
    renderByline(post, layout),
    renderBody(post, layout),
    renderPhotos(post, layout),
    post.images.some((image) => !image.path) ? renderNotice('Image unavailable', width) : undefined,
    post.mediaNotice ? renderNotice(post.mediaNotice, width) : undefined,
    post.card && renderCard(post.card, width),
    post.quote && renderQuote(post.quote, layout),
  ]);
  return stackBlocks(sections, SECTION_GAP);
}
