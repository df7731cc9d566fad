import type { Palette } from '../palettes.js';
import {
  applyTransform,
  type Canvas,
  drawBackground,
  drawCentered,
  drawRect,
  fillPath,
  strokePath,
} from '../svg.js';

const LEAF_COLORS = ['#2f6f54', '#3f8a62', '#5aa46f', '#255a48'];

/** The origin is the center of the pot's base. */
export function drawPottedPlant({ random }: Canvas, potColor: string, leafWidth: number): string {
  const leaves = [-50, 48, -30, 28, -11, 9].map((angle) => {
    const stemLength = random.getNumber(170, 260) - Math.abs(angle) * 1.8;
    return applyTransform(
      `translate(0 -140) rotate(${angle})`,
      strokePath(`M0 0V${-stemLength}`, '#2f6f54', 7),
      applyTransform(
        `translate(0 ${-stemLength})`,
        fillPath(
          `M0 6C${-leafWidth}-20 ${-leafWidth}-130 0-210C${leafWidth}-130 ${leafWidth}-20 0 6`,
          random.pickItem(LEAF_COLORS),
        ),
        strokePath('M0 0V-170M-26-70 0-40 26-70M-22-116 0-88 22-116', '#ffffff45', 3.5),
      ),
    );
  });
  return [
    ...leaves,
    fillPath('M-88-150H88L68-14Q66 0 50 0H-50Q-66 0-68-14Z', potColor),
    drawRect([-86, -134, 172, 16], '#00000018'),
    drawRect([-98, -168, 196, 38], potColor, 9),
    strokePath('M-60-62-40-82-20-62 0-82 20-62 40-82 60-62', '#ffffff90', 5),
  ].join('');
}

export function drawPlants(canvas: Canvas, palette: Palette): string {
  return (
    drawBackground(canvas, ['#fbeedd', '#f4dcc4']) +
    drawCentered(
      canvas,
      fillPath('M-340 340V-90A340 340 0 0 1 340-90V340Z', `${palette.land[1]}60`),
      drawRect([-1500, 340, 3000, 600], '#c4936a'),
      drawRect([-1500, 340, 3000, 22], '#a97650'),
      applyTransform('translate(0 346) scale(1.2)', drawPottedPlant(canvas, '#cf6f4b', 105)),
      applyTransform(
        'translate(-345 346) scale(0.62)',
        drawPottedPlant(canvas, palette.land[3], 48),
      ),
      applyTransform('translate(345 346) scale(0.54)', drawPottedPlant(canvas, '#e6b04e', 135)),
    )
  );
}
