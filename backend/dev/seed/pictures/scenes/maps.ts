import {
  applyTransform,
  type Canvas,
  drawBackground,
  drawCentered,
  drawCircle,
  drawMany,
  drawRect,
  fillPath,
  strokePath,
} from '../svg.js';

const ELEVATION_COLORS = [
  '#d3e3bd',
  '#dde8c0',
  '#e8ecc4',
  '#f1edc6',
  '#f3e6ba',
  '#f1dcab',
  '#edd09d',
  '#e8c290',
  '#e2b486',
  '#e9c9a8',
  '#f4e3d0',
  '#fffaf2',
];
const TRAIL_PATH = 'M-50 330C10 230-120 200-70 110S-10-20-130-20-150-110-250-110-310-190-390-210';
const SUMMITS = [
  [-390, -210, 520],
  [40, -330, 380],
  [470, 330, 430],
  [-900, 420, 400],
  [1000, -380, 460],
  [-1250, -250, 420],
] as const;

function buildContourPath(x: number, y: number, radius: number, phase: number): string {
  const points = drawMany(120, (index) => {
    const angle = (index / 60) * Math.PI;
    const distance =
      radius *
      (1 +
        0.14 * Math.sin(2 * angle + phase) +
        0.1 * Math.sin(3 * angle + phase * 2 + radius / 260) +
        0.045 * Math.sin(7 * angle + phase + radius / 170));
    return `${(x + distance * Math.cos(angle)).toFixed(1)} ${(y + 0.78 * distance * Math.sin(angle)).toFixed(1)} `;
  });
  return `M${points}Z`;
}

export function drawContourMap(canvas: Canvas): string {
  const phase = canvas.random.getNumber(0, 6);
  // Filling after stroking hides the overlaps, so neighboring summits share one contour.
  const contours = ELEVATION_COLORS.map((color, level) => {
    const pathData = SUMMITS.filter(([, , radius]) => radius > level * 43)
      .map(([x, y, radius]) => buildContourPath(x, y, radius - level * 43, phase + x))
      .join('');
    return strokePath(pathData, '#a9794c', level % 4 === 0 ? 8 : 3.5) + fillPath(pathData, color);
  });
  return (
    drawBackground(canvas, ['#c9dfb9', '#c2dab6']) +
    drawCentered(
      canvas,
      ...contours,
      strokePath(
        'M640-800C520-400 560-200 400-100S120 10 20 130-160 270-250 350-300 600-420 800',
        '#5aa7c9',
        10,
      ),
      fillPath(buildContourPath(-230, 340, 135, phase), '#5aa7c9'),
      fillPath(buildContourPath(-230, 340, 128, phase), '#a9d8ea'),
      drawMany(13, (index) =>
        strokePath(
          `M${index * 250 - 1500}-900V900M-1500 ${index * 250 - 1375}H1500`,
          '#3d7fa030',
          2,
        ),
      ),
      `<g stroke-dasharray="18 20">${strokePath(TRAIL_PATH, '#d23f3f', 9)}</g>`,
      drawCircle(-50, 330, 20, '#d23f3f'),
      drawCircle(-50, 330, 10, '#ffffff'),
      fillPath('M-390-236-368-196H-412Z', '#4a3626'),
      applyTransform(
        'translate(390 -370)',
        drawCircle(0, 0, 66, '#fffaf0e0'),
        fillPath('M0-54 17 0H-17Z', '#d23f3f'),
        fillPath('M0 54 17 0H-17Z', '#33424a'),
      ),
    )
  );
}

const METRO_LINES = [
  { color: '#e5484d', pathData: 'M-1500-300H-460L-160 0H300L480-180H1500' },
  { color: '#2f7fd6', pathData: 'M0-900V200L-200 400V900' },
  { color: '#f2b01e', pathData: 'M-220-200H220L300-120V120L220 200H-220L-300 120V-120Z' },
  { color: '#2da56f', pathData: 'M-1500 260H-620L-420 60H-120L-60 120H140L420 400H1500' },
  { color: '#8e5bd0', pathData: 'M-300-900V-460L-200-360H360L560-160V140L640 220H1500' },
];
const INTERCHANGES = [
  [0, 0],
  [0, -200],
  [0, 200],
  [300, 0],
  [-295, -130],
  [-300, 60],
  [0, -360],
  [540, -180],
  [220, 200],
  [0, 120],
] as const;
const STATIONS = [
  [-560, -300],
  [-680, -300],
  [-390, -230],
  [150, 0],
  [390, -90],
  [680, -180],
  [0, -100],
  [-110, 310],
  [-200, 440],
  [-130, -200],
  [140, -200],
  [-150, 200],
  [-520, 160],
  [-680, 260],
  [330, 310],
  [540, 400],
  [-150, -360],
  [200, -360],
  [430, -290],
  [560, 20],
  [690, 220],
] as const;

export function drawMetroMap(canvas: Canvas): string {
  return (
    drawBackground(canvas, ['#fcf8ef', '#f7f0e2']) +
    drawCentered(
      canvas,
      drawRect([-660, -190, 230, 190], '#dcebcb', 36),
      drawRect([60, -150, 170, 100], '#dcebcb', 28),
      strokePath(
        'M-1500 420H-460L-330 290H120L300 470H460L720 210V-20L820-120H1500',
        '#c7e5f2',
        64,
      ),
      ...METRO_LINES.map(
        ({ color, pathData }) =>
          strokePath(pathData, '#fcf8ef', 30) + strokePath(pathData, color, 20),
      ),
      ...STATIONS.map(
        ([x, y]) => drawCircle(x, y, 15, '#26323a') + drawCircle(x, y, 10, '#ffffff'),
      ),
      ...INTERCHANGES.map(
        ([x, y]) => drawCircle(x, y, 26, '#26323a') + drawCircle(x, y, 17, '#ffffff'),
      ),
    )
  );
}
