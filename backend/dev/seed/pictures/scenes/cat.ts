import type { Palette } from '../palettes.js';
import {
  applyTransform,
  type Canvas,
  drawBackground,
  drawCentered,
  drawCircle,
  drawRect,
  fillPath,
  strokePath,
} from '../svg.js';
import { drawMountains } from './mountains.js';
import { drawPottedPlant } from './plants.js';

interface Coat {
  base: string;
  stripe: string;
}

export const COATS = {
  ginger: { base: '#ec9a4c', stripe: '#cc7230' },
  tuxedo: { base: '#2d2c38', stripe: '#22212b' },
  silver: { base: '#aab0bd', stripe: '#7f8697' },
} satisfies Record<string, Coat>;

function drawCatHalf({ base, stripe }: Coat): string {
  return [
    fillPath('M-1-340H84C130-270 132-220 168-150S190 0 120 0H-1Z', base),
    strokePath('M122-236 92-222M148-176 112-164M170-112 132-106', stripe, 14),
    fillPath('M-1-320H58Q74-210-1-130Z', '#fff6ea'),
    strokePath('M84-130 78-24M0-100V-10', stripe, 6),
    drawRect([6, -38, 76, 42], '#fff6ea', 21),
    fillPath('M-1-512Q30-512 52-504L122-566Q138-574 140-554L138-450C176-350 100-296-1-296Z', base),
    fillPath('M78-496 120-536V-468Z', '#f3b1a8'),
    strokePath('M0-502V-462M30-498 26-470M144-400H122', stripe, 11),
    fillPath('M-1-400Q22-372 56-358Q72-304-1-298Z', '#fff6ea'),
    drawCircle(62, -410, 27, '#cfe08a'),
    drawRect([51, -431, 22, 42], '#1d1c26', 11),
    drawCircle(68, -421, 6, '#ffffff'),
    fillPath('M-1-376H15L-1-357Z', '#e2807f'),
    strokePath('M0-358Q6-334 28-346', '#6b4a48', 4),
    strokePath('M66-358 196-378M68-344 194-332', '#fffaf0', 3),
  ].join('');
}

export function drawCat(canvas: Canvas, palette: Palette, coat: Coat): string {
  const view = drawMountains({ ...canvas, width: 1000, height: 1000 }, palette);
  return (
    drawBackground(canvas, ['#f8e9d8', '#efd5bd']) +
    drawCentered(
      canvas,
      drawRect([-404, -444, 808, 800], '#fffaf2', 18),
      `<svg x="-376" y="-416" width="752" height="752" viewBox="0 0 1000 1000">${view}</svg>`,
      drawRect([-376, -416, 752, 752], '#ffffff30'),
      strokePath('M0-420V340M-380-90H380', '#fffaf2', 16),
      drawRect([-440, 370, 880, 30], '#00000014'),
      drawRect([-470, 332, 940, 46], '#fffaf2', 12),
      applyTransform('translate(-285 336) scale(0.55)', drawPottedPlant(canvas, '#cf6f4b', 95)),
      applyTransform(
        'translate(90 336)',
        strokePath('M130-26C290-30 270 90 210 110', coat.base, 46),
        drawCatHalf(coat),
        applyTransform('scale(-1 1)', drawCatHalf(coat)),
      ),
    )
  );
}
