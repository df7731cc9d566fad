import type { Palette } from '../palettes.js';
import {
  applyGradient,
  applyTransform,
  type Canvas,
  drawBackground,
  drawCentered,
  drawCircle,
  drawMany,
  drawRect,
  fillPath,
} from '../svg.js';

function drawTableSetting(canvas: Canvas, palette: Palette, ...dish: string[]): string {
  const { width, height } = canvas;
  const checkColor = `${palette.land[2]}38`;
  return [
    drawBackground(canvas, ['#fdf6ea', '#f8ecd9']),
    drawMany(
      Math.max(width, height) / 130,
      (index) =>
        drawRect([index * 130, 0, 65, height], checkColor) +
        drawRect([0, index * 130, width, 65], checkColor),
    ),
    drawCentered(
      canvas,
      drawCircle(14, 22, 432, '#2a1a1028'),
      drawCircle(0, 0, 430, palette.land[3]),
      drawCircle(0, 0, 420, '#fffdf8'),
      drawCircle(0, 0, 362, '#f1ebe0'),
      ...dish,
    ),
  ].join('');
}

function drawRadially(count: number, drawItem: () => string): string {
  return drawMany(count, (index) => applyTransform(`rotate(${(index * 360) / count})`, drawItem()));
}

function drawCitrusSlice(color: string): string {
  return (
    drawCircle(0, 0, 92, '#ee8a24') +
    drawCircle(0, 0, 84, '#fff0d0') +
    drawRadially(9, () => fillPath('M0-8-22-70Q0-82 22-70Z', color))
  );
}

export function drawTart(canvas: Canvas, palette: Palette): string {
  const { random } = canvas;
  return drawTableSetting(
    canvas,
    palette,
    drawRadially(34, () => drawCircle(0, -318, 33, '#d59a55')),
    drawCircle(0, 0, 318, '#c4853f'),
    drawCircle(0, 0, 300, '#fbdc86'),
    drawRadially(8, () =>
      applyTransform(
        'translate(0 -192)',
        drawCitrusSlice(random.pickItem(['#f79a2e', '#c9343f', '#f2694a', '#f9b933'])),
      ),
    ),
    drawCitrusSlice('#b82a3d'),
    drawRadially(5, () => fillPath('M0-84Q-34-124 6-160Q36-118 0-84', '#4c9257')),
    drawRadially(40, () =>
      drawCircle(0, random.getNumber(60, 295), random.getNumber(3, 6), '#8fae4e'),
    ),
  );
}

export function drawLoaf(canvas: Canvas, palette: Palette): string {
  const { random } = canvas;
  return drawTableSetting(
    canvas,
    palette,
    drawCircle(8, 14, 332, '#2a1a1030'),
    applyGradient(['#d9994e', '#9a5526'], (fill) => drawCircle(0, 0, 330, fill)),
    drawMany(6, (index) => drawCircle(-8, -12, 300 - index * 22, '#fff0d40e')),
    drawRadially(420, () =>
      drawCircle(0, 315 * Math.sqrt(random.getNumber(0, 1)), random.getNumber(1, 3.5), '#fff6e490'),
    ),
    applyTransform(
      'rotate(24)',
      fillPath('M-50-290Q-310 0-50 290Q-130 0-50-290', '#74381a'),
      fillPath('M-50-290Q-270 0-50 290Q-90 0-50-290', '#f6dca8'),
      drawMany(6, (index) =>
        applyTransform(
          `translate(110 ${index * 66 - 130})`,
          fillPath('M-6 0Q-66-12-78-66Q-22-52-6 0M6 0Q66-12 78-66Q22-52 6 0', '#f6dca8'),
        ),
      ),
    ),
  );
}
