import type { Random } from '../random.js';

/** Length of a canvas's shorter side, in SVG user units. */
export const CANVAS_SIZE = 1000;

export interface Canvas {
  width: number;
  height: number;
  random: Random;
}

export function drawMany(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: Math.ceil(count) }, (_, index) => drawItem(index)).join('');
}

export function drawRect(
  [x, y, width, height]: [number, number, number, number],
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function fillPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function strokePath(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function applyTransform(transform: string, ...children: string[]): string {
  return `<g transform="${transform}">${children.join('')}</g>`;
}

/** Calls `drawShape` with a fill that blends the hex `colors` from top to bottom. */
export function applyGradient(
  colors: readonly string[],
  drawShape: (fill: string) => string,
): string {
  const id = `gradient${colors.join('').replaceAll('#', '-')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>${drawShape(`url(#${id})`)}`;
}

export function drawBackground({ width, height }: Canvas, colors: readonly string[]): string {
  return applyGradient(colors, (fill) => drawRect([0, 0, width, height], fill));
}

/** Moves the origin of `children` to the center of the canvas. */
export function drawCentered({ width, height }: Canvas, ...children: string[]): string {
  return applyTransform(`translate(${width / 2} ${height / 2})`, ...children);
}
