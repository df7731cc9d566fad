// Regenerates the committed clip. Requires ffmpeg: npx tsx dev/seed/clip/render-clip.ts
import { execFileSync } from 'node:child_process';

import sharp from 'sharp';

import { drawPicture } from '../pictures/picture.js';
import { CLIP_PATH, CLIP_PICTURE } from './clip.js';

const FRAME_RATE = 24;
const FRAME_COUNT = 6 * FRAME_RATE;

const frames = await Promise.all(
  Array.from({ length: FRAME_COUNT }, (_, index) =>
    sharp(Buffer.from(drawPicture(CLIP_PICTURE, index / FRAME_COUNT)))
      .resize(960, 540)
      .png()
      .toBuffer(),
  ),
);

const ffmpegArguments = [
  ['-y', '-loglevel', 'error'],
  ['-f', 'image2pipe', '-framerate', String(FRAME_RATE), '-i', '-'],
  ['-c:v', 'libx264', '-profile:v', 'main', '-pix_fmt', 'yuv420p', '-preset', 'slow', '-crf', '25'],
  ['-movflags', 'frag_keyframe+empty_moov+default_base_moof', CLIP_PATH],
];
execFileSync('ffmpeg', ffmpegArguments.flat(), { input: Buffer.concat(frames) });
