import type { Palette } from '../palettes.js';
import {
  applyGradient,
  applyTransform,
  type Canvas,
  drawMany,
  drawRect,
  fillPath,
} from '../svg.js';
import { drawGlints, drawSky, drawSun } from './scenery.js';

const ROOF_PATHS = [
  'M14 1V-22H74V1Z',
  'M0 1 44-52 88 1Z',
  'M20 1V-26H41L44-100 47-26H68V1Z',
  'M8 1A36 36 0 0 1 80 1Z',
  'M52 1V-16H74V1Z',
];

function drawBuildings(
  { width, random }: Canvas,
  maximumHeight: number,
  color: string,
  windowColors: string[],
): string {
  const offset = random.getNumber(-80, 0);
  return drawMany(width / 94 + 1, (index) => {
    const buildingHeight = maximumHeight * random.getNumber(0.4, 1);
    return applyTransform(
      `translate(${offset + index * 94} ${-buildingHeight})`,
      drawRect([0, 0, 88, buildingHeight], color),
      fillPath(random.pickItem(ROOF_PATHS), color),
      drawMany(Math.floor(buildingHeight / 30 - 1) * 3, (cellIndex) =>
        drawRect(
          [15 + (cellIndex % 3) * 23, 18 + Math.floor(cellIndex / 3) * 30, 12, 16],
          random.pickItem(windowColors),
        ),
      ),
    );
  });
}

export function drawSkyline(canvas: Canvas, palette: Palette): string {
  const { width, height } = canvas;
  const horizonY = height - 230;
  const city =
    drawBuildings(canvas, height * 0.48, palette.land[1], ['#ffffff14']) +
    drawBuildings(canvas, height * 0.38, palette.land[2], ['#ffffff10', '#ffffff10', '#ffdf9a70']) +
    drawBuildings(canvas, height * 0.25, palette.land[4], ['#ffffff14', '#ffd98a']);
  return [
    drawSky(canvas, palette, horizonY),
    drawSun(width * 0.7, height * 0.22, 66, palette.sun),
    applyTransform(`translate(0 ${horizonY})`, city, applyTransform('scale(1 -0.6)', city)),
    applyGradient([`${palette.land[2]}a0`, palette.land[3]], (fill) =>
      drawRect([0, horizonY, width, 230], fill),
    ),
    drawGlints(canvas, width * 0.7, horizonY, palette.sun),
  ].join('');
}
