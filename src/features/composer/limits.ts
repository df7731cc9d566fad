export const MAX_TEXT_GRAPHEMES = 300;
export const MAX_TEXT_BYTES = 3000;
export const MAX_ALT_GRAPHEMES = 2000;
export const MAX_IMAGE_COUNT = 4;
export const MAX_VIDEO_BYTES = 100 * 1024 * 1024;
export const MAX_VIDEO_DURATION_MS = 3 * 60_000;
export const MAX_LANGUAGE_COUNT = 3;
export const MAX_THREAD_POST_COUNT = 25;
