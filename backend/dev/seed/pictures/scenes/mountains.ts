import type { Palette } from '../palettes.js';
import {
  applyGradient,
  applyTransform,
  type Canvas,
  drawCircle,
  drawRect,
  fillPath,
  strokePath,
} from '../svg.js';
import { buildRidgePath, drawBirds, drawGlints, drawPines, drawSky, drawSun } from './scenery.js';

export function drawMountains(canvas: Canvas, palette: Palette): string {
  const { width, height, random } = canvas;
  const ridges = palette.land.map((color, index) => {
    const baseY = height * (0.58 + index * 0.105);
    const mistColor = palette.land[index - 1] ?? color;
    const ridgePath = buildRidgePath(
      { ...canvas, height: baseY + height * 0.22 },
      baseY,
      250 - index * 28,
    );
    return applyGradient([color, mistColor], (fill) => fillPath(ridgePath, fill));
  });
  return [
    drawSky(canvas, palette, height * 0.62),
    drawSun(width * random.getNumber(0.24, 0.46), height * 0.28, 82, palette.sun),
    palette.hasStars ? '' : drawBirds(canvas, width * 0.7, height * 0.2, palette.land[3]),
    ...ridges,
  ].join('');
}

export function drawForest(canvas: Canvas, palette: Palette): string {
  return (
    drawMountains(canvas, palette) + drawPines(canvas, canvas.height + 10, 2.3, palette.land[4])
  );
}

export function drawLake(canvas: Canvas, palette: Palette): string {
  const { width, height } = canvas;
  const horizonY = height * 0.58;
  const shoreCanvas = { ...canvas, height: horizonY };
  const sunX = width * 0.64;
  const shore = [
    drawSky(shoreCanvas, palette, horizonY),
    drawSun(sunX, horizonY - 380, 60, palette.sun),
    ...palette.land
      .slice(0, 3)
      .map((color, index) =>
        fillPath(buildRidgePath(shoreCanvas, horizonY - 110 + index * 45, 250 - index * 75), color),
      ),
    drawPines(canvas, horizonY, 0.9, palette.land[4]),
  ].join('');
  return [
    applyTransform(`translate(0 ${2 * horizonY - 1}) scale(1 -1)`, shore),
    applyGradient([`${palette.land[1]}60`, `${palette.land[3]}c0`], (fill) =>
      drawRect([0, horizonY, width, height - horizonY], fill),
    ),
    shore,
    drawGlints(canvas, sunX, horizonY, palette.sun),
    applyTransform(
      `translate(${width * 0.34} ${height * 0.82})`,
      strokePath('M-130 26H120M-70 40H80', '#ffffff50', 3),
      fillPath('M-18 4Q-18-44 0-44T18 4Z', palette.land[4]),
      drawCircle(1, -56, 12, palette.land[4]),
      fillPath('M-110-12Q0 10 110-12Q96 22 60 22H-60Q-96 22-110-12', '#dc5a41'),
      strokePath('M22-42-34 34', palette.land[4], 5),
    ),
  ].join('');
}
