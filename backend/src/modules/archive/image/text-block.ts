import sharp from 'sharp';

import type { PageTextRun } from '../../static-page/page-post.js';
import { FONT_FILES } from '../../static-page/page-renderer.js';
import { EMPTY_BLOCK, rasterizeBlock } from './block.js';
import type { Block } from './block.js';
import { COLORS } from './colors.js';

/** Scripts that Nunito lacks, and emoji, come from the system's fonts. */
const MEDIUM = { face: 'Nunito, Medium', fontFile: FONT_FILES.medium };
const EXTRA_BOLD = { face: 'Nunito, Ultra-Bold', fontFile: FONT_FILES.extraBold };

const TEXT_STYLES = {
  title: { ...EXTRA_BOLD, sizePx: 52, color: COLORS.foreground },
  name: { ...EXTRA_BOLD, sizePx: 40, color: COLORS.foreground },
  large: { ...MEDIUM, sizePx: 47, color: COLORS.foreground },
  body: { ...MEDIUM, sizePx: 40, color: COLORS.foreground },
  caption: { ...MEDIUM, sizePx: 32, color: COLORS.foregroundMuted },
};

export type TextStyleName = keyof typeof TEXT_STYLES;

/** Makes `text` literal in Pango markup, which is XML and so cannot hold control characters. */
function escapeMarkup(text: string): string {
  return text
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .replace(/\n\s*\n/g, '\n\n')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Wraps the text at `width`. The block is cropped to the glyphs. */
export async function renderTextRuns(
  runs: PageTextRun[],
  styleName: TextStyleName,
  width: number,
): Promise<Block> {
  if (runs.length === 0) return EMPTY_BLOCK;
  const { face, fontFile, sizePx, color } = TEXT_STYLES[styleName];
  const spans = runs.map(
    ({ text, href }) =>
      `<span foreground="${href ? COLORS.accentText : color}" insert_hyphens="false">${escapeMarkup(text)}</span>`,
  );
  const font = `${face} ${sizePx}px`;

  try {
    return await rasterizeBlock(
      sharp({
        text: {
          text: spans.join(''),
          font,
          fontfile: fontFile,
          width,
          wrap: 'word-char',
          rgba: true,
        },
      }),
    );
  } catch (error) {
    // sharp refuses text whose glyphs are all blank.
    if (error instanceof Error && error.message.includes('no text to render')) return EMPTY_BLOCK;
    throw error;
  }
}

export function renderText(text: string, styleName: TextStyleName, width: number): Promise<Block> {
  return renderTextRuns([{ text }], styleName, width);
}
