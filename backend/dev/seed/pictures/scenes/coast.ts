import type { Palette } from '../palettes.js';
import {
  applyGradient,
  applyTransform,
  type Canvas,
  drawRect,
  fillPath,
  strokePath,
} from '../svg.js';
import { drawBirds, drawGlints, drawSky, drawSun } from './scenery.js';

function drawLighthouse(darkColor: string): string {
  return [
    fillPath('M0-322-1500-520V-250Z', '#fff4c426'),
    drawRect([30, -62, 130, 66], '#efe3d6'),
    fillPath('M20-60 46-100H146L172-60Z', '#b8433c'),
    drawRect([98, -42, 24, 24], '#ffc95e', 2),
    fillPath('M-52 4-31-290H31L52 4Z', '#fdf6ec'),
    fillPath('M-48-52-44-110H44L48-52ZM-40-168-36-226H36L40-168Z', '#d9534a'),
    fillPath('M18 4 11-290H31L52 4Z', '#1b1b4022'),
    drawRect([-24, -346, 48, 52], '#ffe28e'),
    strokePath('M-42-292H42M-24-294V-346M24-294V-346M-40-310H40', darkColor, 6),
    fillPath('M-36-344Q-24-378 0-386Q24-378 36-344Z', darkColor),
  ].join('');
}

export function drawCoast(canvas: Canvas, palette: Palette): string {
  const { width, height } = canvas;
  const horizonY = height - 400;
  const sunX = width * 0.26;
  return [
    drawSky(canvas, palette, horizonY),
    drawSun(sunX, horizonY - 110, 66, palette.sun),
    applyGradient(palette.land.slice(1, 4), (fill) => drawRect([0, horizonY, width, 400], fill)),
    drawGlints(canvas, sunX, horizonY, palette.sun),
    drawBirds(canvas, width * 0.4, height * 0.18, palette.land[3]),
    applyTransform(
      `translate(${width - 290} ${horizonY + 30})`,
      drawLighthouse(palette.land[4]),
      fillPath(
        'M300-6 90 0H-110L-150 50-162 120-220 170-240 250-330 310-350 380H300Z',
        palette.land[3],
      ),
      fillPath(
        'M300 30 60 44-10 100-60 110-90 210-170 270-200 380H300ZM-470 340-440 296-400 286-366 340Z',
        palette.land[4],
      ),
      strokePath('M-500 342H-350M-330 258H-250M-280 178H-230', '#ffffff90', 5),
    ),
  ].join('');
}
