import { fileURLToPath } from 'node:url';

import { definePicture } from '../pictures/picture.js';

export const CLIP_PATH = fileURLToPath(new URL('night-train.mp4', import.meta.url));

export const CLIP_PICTURE = definePicture(
  'train',
  'night',
  'wide',
  'A red sleeper train with lit windows crosses a viaduct under the moon.',
);

export const CLIP_CAPTIONS = `WEBVTT

00:00.000 --> 00:03.000
The sleeper rolls onto the viaduct.

00:03.000 --> 00:06.000
Four carriages, every window lit.
`;
