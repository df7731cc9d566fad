import type { ImagesEmbed, VideoEmbed } from '@/api/generated/types.gen';

/** For media whose author gave no ratio. The box keeps this size after the media loads. */
const DEFAULT_RATIO = 1.6;
/** At most 1.5 times as tall as it is wide. */
const MIN_RATIO = 1 / 1.5;
/** Keeps a panorama tall enough to tap. */
const MAX_RATIO = 8;
const PAIR_RATIO = 2;
const GRID_RATIO = 1.5;

function clampRatio(ratio = DEFAULT_RATIO): number {
  return Math.min(Math.max(ratio, MIN_RATIO), MAX_RATIO);
}

/** Returns width divided by height of the box that a card reserves for `media`. */
export function getBoxAspectRatio(media: ImagesEmbed | VideoEmbed, isFullSize: boolean): number {
  if (media.type === 'video') return clampRatio(media.aspectRatio);
  if (media.images.length === 2) return PAIR_RATIO;
  if (media.images.length > 2) return GRID_RATIO;
  return isFullSize ? clampRatio(media.images[0]?.aspectRatio) : 1;
}
