import { createAvatar } from '@dicebear/core';
import * as lorelei from '@dicebear/lorelei';

const BACKGROUND_COLORS = {
  lilac: 'dcd5f9',
  rose: 'fbd2de',
  peach: 'fdd9bf',
  mint: 'c9efd6',
  sky: 'c5e8f3',
  butter: 'fcebb0',
};

export interface Avatar extends lorelei.Options {
  background: keyof typeof BACKGROUND_COLORS;
}

/** Returns an SVG document in DiceBear's Lorelei style (CC0). */
export function drawAvatar(seed: string, { background, ...features }: Avatar): string {
  return createAvatar(lorelei, {
    seed,
    size: 256,
    scale: 118,
    translateY: 4,
    backgroundColor: [BACKGROUND_COLORS[background]],
    eyes: ['variant02', 'variant04', 'variant06', 'variant21', 'variant23', 'variant24'],
    mouth: ['happy01', 'happy02', 'happy03', 'happy05', 'happy06'],
    beardProbability: 0,
    glassesProbability: 0,
    ...features,
  }).toString();
}
