import type { Palette } from '../palettes.js';
import { applyTransform, type Canvas, drawBackground, drawMany, drawRect } from '../svg.js';
import { drawPottedPlant } from './plants.js';

const SHELF_HEIGHT = 333;
const PLANT_WIDTH = 250;
const SPINE_COLORS = ['#d9694f', '#eab654', '#f4e6cd', '#4f958d', '#b8474d', '#e9a58b', '#7fa6c4'];

function drawBooks({ random }: Canvas, startX: number, endX: number): string {
  const books: string[] = [];
  for (let x = startX; x < endX - 30;) {
    const width = Math.min(random.getNumber(38, 78), endX - x);
    const height = random.getNumber(190, 275);
    const trimColor = random.pickItem(['#fff6e0c0', '#2a202060']);
    books.push(
      drawRect([x, -height, width - 3, height], random.pickItem(SPINE_COLORS), 5),
      drawRect([x + width - 12, -height, 9, height], '#00000018'),
      drawRect([x, 20 - height, width - 3, 6], trimColor),
      drawRect([x, -30, width - 3, 6], trimColor),
      drawRect([x + width / 2 - 9, 50 - height, 12, random.getNumber(40, 100)], trimColor, 5),
    );
    x += width;
  }
  return books.join('');
}

export function drawBookshelf(canvas: Canvas, palette: Palette): string {
  const { width, height, random } = canvas;
  const shelves = drawMany(height / SHELF_HEIGHT, (index) => {
    const plantX = width * ((index % 2 === 0 ? 0.7 : 0.3) + random.getNumber(-0.14, 0.14));
    return applyTransform(
      `translate(0 ${(index + 1) * SHELF_HEIGHT - 24})`,
      drawBooks(canvas, -10, plantX - PLANT_WIDTH / 2),
      drawBooks(canvas, plantX + PLANT_WIDTH / 2, width + 40),
      applyTransform(
        `translate(${plantX} 0) scale(0.46)`,
        drawPottedPlant(canvas, random.pickItem(SPINE_COLORS), 90),
      ),
      drawRect([0, 0, width, 25], '#c08d5e'),
      drawRect([0, 25, width, 22], '#00000030'),
    );
  });
  return drawBackground(canvas, palette.land.slice(3)) + shelves;
}
