import { describe, expect, it } from 'vitest';

import { renderText } from '../../src/modules/archive/image/text-block.js';

const WIDTH = 600;
/** Unassigned code points, which every font draws as a box. */
const MISSING_GLYPHS = ['\u0378', '\u{50000}'];

async function measureText(text) {
  const { width, height } = await renderText(text, 'body', WIDTH);
  return { width, height };
}

describe('text in an image archive', () => {
  it.each([
    ['emoji', '🌱'],
    ['Japanese', '歩'],
    ['Korean', '숲'],
    ['Arabic', 'ق'],
  ])('has a glyph for %s', async (_script, character) => {
    const boxSizes = await Promise.all(MISSING_GLYPHS.map(measureText));

    expect(boxSizes).not.toContainEqual(await measureText(character));
  });

  it('wraps a word that is wider than the image', async () => {
    const { width } = await measureText('w'.repeat(300));

    expect(width).toBeLessThanOrEqual(WIDTH);
  });
});
