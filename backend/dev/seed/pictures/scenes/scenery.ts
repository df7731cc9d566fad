import type { Palette } from '../palettes.js';
import {
  applyGradient,
  applyTransform,
  type Canvas,
  drawCircle,
  drawMany,
  drawRect,
  fillPath,
  strokePath,
} from '../svg.js';

export function drawStars({ width, height, random }: Canvas): string {
  return drawMany(220, () =>
    drawCircle(
      random.getNumber(0, width),
      random.getNumber(0, height),
      random.getNumber(0.8, 2.8),
      random.pickItem(['#ffffffe0', '#ffffff80', '#cfe0ff50']),
    ),
  );
}

export function drawSun(x: number, y: number, radius: number, color: string): string {
  return (
    drawCircle(x, y, radius * 2.7, `${color}14`) +
    drawCircle(x, y, radius * 1.75, `${color}30`) +
    drawCircle(x, y, radius, color)
  );
}

function drawClouds({ width, height, random }: Canvas): string {
  return drawMany(4, (index) =>
    applyTransform(
      `translate(${((index + random.getNumber(0, 0.8)) * width) / 4} ${height * random.getNumber(0.16, 0.62)}) scale(${random.getNumber(0.7, 1.3)})`,
      fillPath(
        'M-210 0Q-130-14-90-16Q-50-44 10-28Q60-36 96-14Q160-12 230 0Q0 10-210 0',
        '#ffffff2e',
      ),
    ),
  );
}

/** Fills the canvas; the gradient ends at `horizonY`. */
export function drawSky(canvas: Canvas, palette: Palette, horizonY: number): string {
  const skyCanvas = { ...canvas, height: horizonY };
  return (
    drawRect([0, 0, canvas.width, canvas.height], palette.sky.at(-1) ?? palette.sun) +
    applyGradient(palette.sky, (fill) => drawRect([0, 0, canvas.width, horizonY], fill)) +
    (palette.hasStars ? drawStars(skyCanvas) : drawClouds(skyCanvas))
  );
}

export function drawBirds({ random }: Canvas, x: number, y: number, color: string): string {
  return drawMany(4, (index) =>
    applyTransform(
      `translate(${x + index * 52} ${y + random.getNumber(-45, 45)}) scale(${random.getNumber(0.6, 1.1)})`,
      strokePath('M-18-4Q-8-11 0 1Q8-12 19-7', color, 3.5),
    ),
  );
}

/** Returns closed path data for a ridge that rises up to `amplitude` above `baseY`. */
export function buildRidgePath(
  { width, height, random }: Canvas,
  baseY: number,
  amplitude: number,
): string {
  const octaves = [1, 2.3, 5.1, 11.7, 27].map((frequency) => ({
    frequency: (frequency * random.getNumber(0.8, 1.2)) / 170,
    weight: 0.3 / frequency ** 1.05,
    phase: random.getNumber(0, 2 * Math.PI),
  }));
  const outline = drawMany(width / 8 + 2, (index) => {
    const x = index * 8;
    const elevation = octaves.reduce(
      (sum, { frequency, weight, phase }) =>
        sum + weight * Math.asin(0.98 * Math.sin(x * frequency + phase)),
      0.5,
    );
    return `L${x} ${(baseY - elevation * amplitude).toFixed(1)}`;
  });
  return `M0 ${height}${outline}V${height}Z`;
}

export function drawPines(
  { width, random }: Canvas,
  baseY: number,
  scale: number,
  color: string,
): string {
  const spacing = 34 * scale;
  return drawMany(width / spacing + 1, (index) => {
    const x = (index + random.getNumber(-0.4, 0.4)) * spacing;
    const distanceFromCenter = Math.abs(x / width - 0.5) * 2;
    return applyTransform(
      `translate(${x} ${baseY}) scale(${scale * random.getNumber(0.6, 1.1) * (0.3 + distanceFromCenter ** 2)})`,
      fillPath(
        'M0-170 17-122H9L29-80H16L40-40H23L50 0H-50L-23-40H-40L-16-80H-29L-9-122H-17Z',
        color,
      ),
    );
  });
}

/** Light reflected on water, in a column at `x` that widens below `horizonY`. */
export function drawGlints(
  { height, random }: Canvas,
  x: number,
  horizonY: number,
  color: string,
): string {
  return drawMany(44, (index) => {
    const length = random.getNumber(30, 70 + index * 3);
    const offset = random.getNumber(-1, 1) * (20 + index * 3);
    return drawRect(
      [
        x + offset - length / 2,
        horizonY + 6 + (index / 44) ** 1.4 * (height - horizonY),
        length,
        4,
      ],
      `${color}70`,
      2,
    );
  });
}
