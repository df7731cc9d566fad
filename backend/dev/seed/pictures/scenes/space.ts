import type { Palette } from '../palettes.js';
import {
  applyGradient,
  applyTransform,
  type Canvas,
  drawBackground,
  drawCentered,
  drawCircle,
  drawMany,
  fillPath,
} from '../svg.js';
import { drawStars, drawSun } from './scenery.js';

const SPACE_COLORS = ['#080b22', '#171a45', '#2c2358'];
const RINGS = [
  [300, 335, '#a88f78'],
  [340, 410, '#ead3a8'],
  [422, 466, '#c4a888'],
] as const;

/** `sweepFlag` 1 draws the far half of the rings, and 0 the near half. */
function drawRingHalves(sweepFlag: 0 | 1): string {
  return RINGS.map(([inner, outer, color]) =>
    fillPath(
      `M${-outer} 0A${outer} ${outer * 0.28} 0 0 ${sweepFlag} ${outer} 0H${inner}A${inner} ${inner * 0.28} 0 0 ${1 - sweepFlag} ${-inner} 0Z`,
      color,
    ),
  ).join('');
}

function drawNightSide(radius: number): string {
  return drawMany(6, (index) =>
    fillPath(
      `M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}A${radius * (0.3 + index * 0.1)} ${radius} 0 0 0 0 ${-radius}`,
      '#10123426',
    ),
  );
}

export function drawSaturn(canvas: Canvas): string {
  const bandColors = [
    '#b89a78',
    '#e6c898',
    '#c99f6c',
    '#f6e0b0',
    '#dcb27c',
    '#f3d9a6',
    '#c4966a',
    '#9c7a62',
  ];
  return [
    drawBackground(canvas, SPACE_COLORS),
    drawStars(canvas),
    drawCentered(
      canvas,
      applyTransform(
        'rotate(-20)',
        drawRingHalves(1),
        applyGradient(bandColors, (fill) => drawCircle(0, 0, 225, fill)),
        drawNightSide(226),
        drawRingHalves(0),
      ),
      drawSun(-340, -300, 13, '#f3c98b'),
    ),
  ].join('');
}

export function drawMoon(canvas: Canvas, palette: Palette): string {
  const { random } = canvas;
  const craters = drawMany(34, (index) => {
    const radius = random.getNumber(7, 44 - index * 0.8);
    const distance = 49 * Math.sqrt(index + 0.5);
    const x = distance * Math.cos(index * 2.4);
    const y = distance * Math.sin(index * 2.4);
    return (
      drawCircle(x, y, radius, '#b5ab9f') +
      drawCircle(x + radius * 0.16, y, radius * 0.82, '#dcd2bd')
    );
  });
  return [
    drawBackground(canvas, SPACE_COLORS),
    drawStars(canvas),
    drawCentered(
      canvas,
      drawMany(5, (index) => drawCircle(0, 0, 340 + index * 28, `${palette.sun}08`)),
      applyTransform('rotate(18)', drawCircle(0, 0, 320, '#f3ead3'), craters, drawNightSide(321)),
    ),
  ].join('');
}
