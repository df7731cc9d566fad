import { createRandom } from '../random.js';
import { type Palette, PALETTES } from './palettes.js';
import { drawAurora } from './scenes/aurora.js';
import { drawBookshelf } from './scenes/bookshelf.js';
import { COATS, drawCat } from './scenes/cat.js';
import { drawCoast } from './scenes/coast.js';
import { drawDunes } from './scenes/dunes.js';
import { drawBandagedFeet } from './scenes/feet.js';
import { drawLoaf, drawTart } from './scenes/food.js';
import { drawContourMap, drawMetroMap } from './scenes/maps.js';
import { drawForest, drawLake, drawMountains } from './scenes/mountains.js';
import { drawPlants } from './scenes/plants.js';
import { drawTilePrint, drawWavePrint } from './scenes/prints.js';
import { drawSkyline } from './scenes/skyline.js';
import { drawMoon, drawSaturn } from './scenes/space.js';
import { drawTrain } from './scenes/train.js';
import { type Canvas, CANVAS_SIZE } from './svg.js';

type Scene = (canvas: Canvas, palette: Palette, progress?: number) => string;

const SCENES = {
  aurora: drawAurora,
  bandagedFeet: drawBandagedFeet,
  bookshelf: drawBookshelf,
  coast: drawCoast,
  contourMap: drawContourMap,
  dunes: drawDunes,
  forest: drawForest,
  gingerCat: (canvas, palette): string => drawCat(canvas, palette, COATS.ginger),
  lake: drawLake,
  loaf: drawLoaf,
  metroMap: drawMetroMap,
  moon: drawMoon,
  mountains: drawMountains,
  plants: drawPlants,
  saturn: drawSaturn,
  silverCat: (canvas, palette): string => drawCat(canvas, palette, COATS.silver),
  skyline: drawSkyline,
  tart: drawTart,
  tilePrint: drawTilePrint,
  train: drawTrain,
  tuxedoCat: (canvas, palette): string => drawCat(canvas, palette, COATS.tuxedo),
  wavePrint: drawWavePrint,
} satisfies Record<string, Scene>;

const PIXEL_SIZES = {
  landscape: { width: 1080, height: 720 },
  wide: { width: 1120, height: 630 },
  panorama: { width: 1200, height: 400 },
  square: { width: 840, height: 840 },
  portrait: { width: 768, height: 960 },
  tall: { width: 720, height: 1080 },
  thumbnail: { width: 480, height: 480 },
};

export interface Picture {
  scene: keyof typeof SCENES;
  palette: keyof typeof PALETTES;
  size: { width: number; height: number };
  alt: string;
}

export function definePicture(
  scene: Picture['scene'],
  palette: Picture['palette'],
  format: keyof typeof PIXEL_SIZES,
  alt = '',
): Picture {
  return { scene, palette, size: PIXEL_SIZES[format], alt };
}

/** Returns an SVG document. `progress`, from 0 to 1, selects a frame of an animated scene. */
export function drawPicture({ scene, palette, size }: Picture, progress?: number): string {
  const scale = CANVAS_SIZE / Math.min(size.width, size.height);
  const canvas = {
    width: size.width * scale,
    height: size.height * scale,
    random: createRandom(`${scene}/${palette}/${size.width}`),
  };
  const drawScene: Scene = SCENES[scene];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" viewBox="0 0 ${canvas.width} ${canvas.height}">${drawScene(canvas, PALETTES[palette], progress)}</svg>`;
}
