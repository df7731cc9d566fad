import type { Palette } from '../palettes.js';
import {
  applyTransform,
  type Canvas,
  drawBackground,
  drawCentered,
  drawCircle,
  drawMany,
  drawRect,
  fillPath,
} from '../svg.js';

const SKIN_COLOR = '#b57a55';

function drawBandage(angle: number): string {
  return applyTransform(
    `translate(6 230) rotate(${angle})`,
    drawRect([-95, -28, 190, 56], '#f6dcb8', 26),
    drawRect([-28, -20, 56, 40], '#fff6e8', 8),
  );
}

export function drawBandagedFeet(canvas: Canvas, palette: Palette): string {
  const foot = applyTransform(
    'translate(190 30) rotate(8)',
    fillPath(
      'M-100-170C-90-290 130-250 130-100C130 20 96 120 96 240C96 370-86 370-86 240C-86 140-30 90-50 10S-108-90-100-170',
      SKIN_COLOR,
    ),
    drawCircle(-66, -305, 50, SKIN_COLOR),
    drawMany(4, (index) =>
      drawCircle(
        20 + index * 46 - index ** 2 * 2,
        -306 + index * 16 + index ** 2 * 6,
        31 - index * 3,
        SKIN_COLOR,
      ),
    ),
    drawCircle(6, 230, 70, '#d9574f90'),
    drawBandage(35),
    drawBandage(-35),
  );
  return (
    drawBackground(canvas, palette.land.slice(0, 2)) +
    drawCentered(canvas, foot, applyTransform('scale(-1 1)', foot))
  );
}
