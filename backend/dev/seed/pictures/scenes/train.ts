import type { Palette } from '../palettes.js';
import {
  applyGradient,
  applyTransform,
  type Canvas,
  drawMany,
  drawRect,
  fillPath,
  strokePath,
} from '../svg.js';
import { drawMountains } from './mountains.js';
import { drawPines } from './scenery.js';

const TRAIN_LENGTH = 1240;

function drawCarriage(index: number): string {
  return applyTransform(
    `translate(${index * 206} 0)`,
    strokePath('M26-5H56M144-5H174M196-22H210', '#14142b', 11),
    drawRect([0, -68, 200, 60], '#b83d48', 11),
    drawRect([0, -24, 200, 4], '#f6dcae'),
    drawMany(6, (windowIndex) => drawRect([14 + windowIndex * 30, -55, 22, 22], '#ffe39a', 4)),
  );
}

/** The train is out of view on the left at `progress` 0, and on the right at 1. */
export function drawTrain(canvas: Canvas, palette: Palette, progress = 0.52): string {
  const { width, height } = canvas;
  const deckY = height * 0.66;
  const arches = drawMany(
    width / 190,
    (index) =>
      `M${index * 190} ${deckY}h191V${height}h-22V${deckY + 110}a73 73 0 0 0-147 0V${height}h-22Z`,
  );
  return [
    drawMountains(canvas, palette),
    fillPath(arches, palette.land[4]),
    drawRect([0, deckY, width, 7], palette.land[0]),
    applyTransform(
      `translate(${progress * (width + TRAIN_LENGTH) - TRAIN_LENGTH} ${deckY})`,
      applyTransform(
        'translate(975 -28) rotate(-90)',
        applyGradient(['#ffe39aa0', '#ffe39a00'], (fill) => fillPath('M0 0 42 265H-28Z', fill)),
      ),
      drawMany(4, drawCarriage),
      strokePath('M850-5H880M925-5H955', '#14142b', 11),
      strokePath('M860-68 884-86 864-102H892', '#14142b', 4),
      fillPath('M824-8V-68H925Q972-62 984-8Z', '#d9574f'),
      fillPath('M915-56H934Q954-50 962-34H915Z', '#ffe39a'),
    ),
    drawPines(canvas, height + 10, 1.4, palette.land[4]),
  ].join('');
}
