import type { Palette } from '../palettes.js';
import {
  applyGradient,
  applyTransform,
  type Canvas,
  drawMany,
  fillPath,
  strokePath,
} from '../svg.js';
import { drawSky, drawSun } from './scenery.js';

export function drawDunes(canvas: Canvas, palette: Palette): string {
  const { width, height, random } = canvas;
  const dunes = palette.land.slice(0, 4).map((color, index) => {
    const crestX = width * ((index % 2 === 0 ? 0.28 : 0.7) + random.getNumber(-0.12, 0.12));
    return applyTransform(
      `translate(${crestX} ${height * (0.42 + index * 0.11)})`,
      applyGradient([color, palette.land[index + 1] ?? color], (fill) =>
        fillPath('M-2600 280C-500 300-330 110 0 0C260 60 420 260 2600 280V1200H-2600Z', fill),
      ),
      drawMany(7, (rippleIndex) =>
        strokePath(
          `M${-90 - rippleIndex * 46} ${62 + rippleIndex * 22}q40 30-10 60t-30 70`,
          '#ffffff16',
          4,
        ),
      ),
      fillPath(
        'M0 0C110 90-90 150 40 250S420 420 300 1200H2600V280C420 260 260 60 0 0',
        `${palette.land[4]}55`,
      ),
    );
  });
  return (
    drawSky(canvas, palette, height * 0.6) +
    drawSun(width * 0.68, height * 0.3, 88, palette.sun) +
    dunes.join('')
  );
}
