import { getBoxAspectRatio } from './aspectRatio';

it.each([
  ['shows a portrait image at its true ratio', 0.75, true, 0.75],
  ['shows a wide image at its true ratio', 3, true, 3],
  ['limits a tall image to 1.5 times its width', 0.2, true, 1 / 1.5],
  ['reserves a box for an image without a ratio', undefined, true, 1.6],
  ['crops an image square when full-size images are off', 0.75, false, 1],
])('%s', (_name, aspectRatio, isFullSize, expectedRatio) => {
  const media = { type: 'images', images: [{ aspectRatio }] };

  expect(getBoxAspectRatio(media, isFullSize)).toBe(expectedRatio);
});
