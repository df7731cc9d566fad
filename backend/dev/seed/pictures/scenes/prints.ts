import { getCyclicItem } from '../../random.js';
import type { Palette } from '../palettes.js';
import { applyTransform, type Canvas, drawCircle, drawMany, drawRect, fillPath } from '../svg.js';

const PAPER_COLOR = '#f8eedb';
const TILE_SIZE = 250;
const TILE_PATHS = [
  'M-125-125A250 250 0 0 1 125 125H-125Z',
  'M-125 0A125 125 0 0 1 125 0ZM-125 125A125 125 0 0 1 125 125Z',
  'M-125 125Q-125-125 125-125Q125 125-125 125',
  'M-95 0A95 95 0 0 1 95 0A95 95 0 0 1-95 0M-42 0A42 42 0 0 0 42 0A42 42 0 0 0-42 0',
  'M-125 125V0A125 125 0 0 1 125 0V125H50V0A50 50 0 0 0-50 0V125Z',
];

export function drawTilePrint({ width, height, random }: Canvas, palette: Palette): string {
  const darkColors = [palette.land[2], palette.land[4], '#d9573f'];
  const lightColors = [PAPER_COLOR, palette.land[0], '#f0b645'];
  return drawMany(height / TILE_SIZE, (row) =>
    drawMany(width / TILE_SIZE, (column) => {
      const isDarkTile = (row + column) % 2 === 0;
      return applyTransform(
        `translate(${(column + 0.5) * TILE_SIZE} ${(row + 0.5) * TILE_SIZE}) rotate(${random.pickItem([0, 90, 180, 270])})`,
        drawRect([-126, -126, 252, 252], random.pickItem(isDarkTile ? darkColors : lightColors)),
        fillPath(
          random.pickItem(TILE_PATHS),
          random.pickItem(isDarkTile ? lightColors : darkColors),
        ),
      );
    }),
  );
}

export function drawWavePrint({ width, height }: Canvas, palette: Palette): string {
  const waves = drawMany((height * 0.45) / 62 + 2, (row) =>
    drawMany(width / 240 + 1, (column) => {
      const ringColors = [palette.land[1 + Math.floor(row / 2)] ?? palette.land[4], PAPER_COLOR];
      return drawMany(7, (ring) =>
        drawCircle(
          column * 240 + (row % 2) * 120,
          height * 0.6 + row * 62,
          130 - ring * 17 - (ring % 2) * 9,
          getCyclicItem(ringColors, ring),
        ),
      );
    }),
  );
  return (
    drawRect([0, 0, width, height], PAPER_COLOR) +
    drawCircle(width * 0.6, height * 0.6 - 220, 240, '#de5b43') +
    waves
  );
}
