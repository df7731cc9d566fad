import { colord } from 'colord';
import fc from 'fast-check';

import { ACCENT_PRESETS, createPalette } from './palette';

const TEXT_TOKENS = ['foreground', 'foregroundMuted', 'accentText', 'like', 'repost', 'danger'];
const SURFACE_TOKENS = ['background', 'surfaceRaised', 'surfaceSubtle', 'control', 'accentTint'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface])),
  ['onAccent', 'accent'],
];
const EXTREME_ACCENTS = ['#000000', '#FFFFFF', '#777777', '#FF0000', '#0000FF', '#FFFF00'];
const MAX_CHANNEL_DIFFERENCE = 8;

const channel = fc.integer({ min: 0, max: 255 });
const accentHex = fc
  .record({ r: channel, g: channel, b: channel })
  .map((rgb) => colord(rgb).toHex());

function getChannelDifference(firstHex, secondHex) {
  const [first, second] = [firstHex, secondHex].map((hex) => colord(hex).toRgb());
  return Math.max(...['r', 'g', 'b'].map((name) => Math.abs(first[name] - second[name])));
}

describe('createPalette', () => {
  it.each(['light', 'dim', 'black'])('keeps text at 4.5:1 for any accent in %s', (themeName) => {
    const property = fc.property(accentHex, (accent) => {
      const palette = createPalette(themeName, accent);

      const unreadablePairs = TOKEN_PAIRS.filter(
        ([text, surface]) => colord(palette[text]).contrast(palette[surface]) < 4.5,
      );

      expect(unreadablePairs).toEqual([]);
    });
    const examples = [...Object.values(ACCENT_PRESETS), ...EXTREME_ACCENTS].map((hex) => [hex]);

    fc.assert(property, { seed: 1, numRuns: 1000, examples });
  });

  it.each([
    ['light', '#FFFFFF'],
    ['dim', '#000000'],
    ['black', '#000000'],
  ])('keeps a fill visible in %s when the accent is %s', (themeName, hex) => {
    const { accent, background } = createPalette(themeName, hex);

    expect(colord(accent).contrast(background)).toBeGreaterThanOrEqual(1.5);
  });

  it.each([
    ['light', 'accentTint', '#EEF8FB'],
    ['light', 'accentText', '#17738D'],
    ['light', 'onAccent', '#062730'],
    ['dim', 'accentTint', '#1A303A'],
    ['dim', 'accentText', '#6CC6DF'],
    ['black', 'accentTint', '#0A1A1F'],
  ])("derives the brand's colour from Sky for %s %s", (themeName, token, expectedHex) => {
    const palette = createPalette(themeName, ACCENT_PRESETS.Sky);

    expect(getChannelDifference(palette[token], expectedHex)).toBeLessThan(MAX_CHANNEL_DIFFERENCE);
  });
});
