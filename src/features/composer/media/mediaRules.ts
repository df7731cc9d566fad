import { ApiError } from '@/api/ApiError';
import type { PickedFile } from '@/services/mediaPicker';
import type { MediaAttachment } from '@/storage/draftsSchema';

import { MAX_IMAGE_COUNT, MAX_VIDEO_BYTES, MAX_VIDEO_DURATION_MS } from '../limits';

type MediaKind = MediaAttachment['kind'];

/** A recording that the camera stops at the limit runs a few frames over it. */
const DURATION_TOLERANCE_MS = 500;

export const MEDIA_KIND_NAMES: Record<MediaKind, string> = {
  image: 'image',
  video: 'video',
  gif: 'GIF',
};

export function getMediaKind(mime: string): MediaKind {
  if (mime === 'image/gif') return 'gif';
  if (mime.startsWith('image/')) return 'image';
  if (mime.startsWith('video/')) return 'video';
  throw new ApiError('UNSUPPORTED_MEDIA_TYPE', `mime ${mime} is not an image or a video`);
}

/** Returns the reason why a post with `media` cannot take another file of `kind`, if there is one. */
export function findMediaLimitMessage(
  media: MediaAttachment[],
  kind: MediaKind,
): string | undefined {
  if (media.length === 0) return undefined;
  if (kind !== 'image' || media.some((attachment) => attachment.kind !== 'image')) {
    return `A post can have up to ${MAX_IMAGE_COUNT} images, or 1 video, or 1 GIF.`;
  }
  return media.length < MAX_IMAGE_COUNT
    ? undefined
    : `A post can have up to ${MAX_IMAGE_COUNT} images.`;
}

export function assertVideoLimits({ sizeBytes = 0, durationMs = 0 }: PickedFile): void {
  if (sizeBytes > MAX_VIDEO_BYTES) {
    throw new ApiError('VIDEO_TOO_LARGE', `sizeBytes ${sizeBytes} exceeds ${MAX_VIDEO_BYTES}`);
  }
  if (durationMs > MAX_VIDEO_DURATION_MS + DURATION_TOLERANCE_MS) {
    throw new ApiError(
      'VIDEO_TOO_LONG',
      `durationMs ${durationMs} exceeds ${MAX_VIDEO_DURATION_MS}`,
    );
  }
}
