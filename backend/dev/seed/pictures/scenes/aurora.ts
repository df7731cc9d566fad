import {
  applyGradient,
  applyTransform,
  type Canvas,
  drawBackground,
  drawMany,
  drawRect,
  fillPath,
} from '../svg.js';
import { buildRidgePath, drawPines, drawStars } from './scenery.js';

function drawCurtain({ width, height, random }: Canvas, baseY: number, colors: string[]): string {
  const phase = random.getNumber(0, 6);
  return applyGradient(colors, (fill) =>
    drawMany(width / 4 + 4, (index) => {
      const x = index * 4 - 16;
      const bottomY = baseY + 110 * Math.sin(x / 260 + phase) + 34 * Math.sin(x / 85 + phase * 2);
      const rayLength = height * (0.34 + 0.06 * Math.sin(x / 47) + random.getNumber(-0.04, 0.04));
      return drawRect([x, bottomY - rayLength, random.getNumber(12, 18), rayLength], fill);
    }),
  );
}

export function drawAurora(canvas: Canvas): string {
  const { width, height } = canvas;
  return [
    drawBackground(canvas, ['#070d26', '#0d2442', '#17565e', '#17565e']),
    drawStars(canvas),
    drawCurtain(canvas, height * 0.36, [
      '#d05cff00',
      '#b45cf012',
      '#6a8cf01c',
      '#52e8d038',
      '#52e8d000',
    ]),
    drawCurtain(canvas, height * 0.56, [
      '#8a6cff00',
      '#4fb8c812',
      '#3fe8a824',
      '#4ff5a840',
      '#b0ffcc70',
      '#7dffb800',
    ]),
    applyGradient(['#5b8ea3', '#14304a', '#0e2238'], (fill) =>
      fillPath(buildRidgePath(canvas, height - 190, 200), fill),
    ),
    fillPath(buildRidgePath(canvas, height - 110, 70), '#0c1d33'),
    applyTransform(
      `translate(${width * 0.56} ${height - 80})`,
      fillPath('M-60 0H60L150 80H-130Z', '#ffcf7018'),
      fillPath('M-70 0V-70L0-122 70-70V0Z', '#7c2f35'),
      fillPath('M-90-62 0-138 90-62H72L0-118-72-62Z', '#cfe8ee'),
      drawRect([-44, -56, 32, 32], '#ffd57e', 3),
      drawRect([12, -56, 32, 32], '#ffd57e', 3),
    ),
    drawPines(canvas, height + 10, 1.7, '#050d1c'),
  ].join('');
}
