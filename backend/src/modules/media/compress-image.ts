import PQueue from 'p-queue';
import sharp from 'sharp';
import type { Metadata, Sharp } from 'sharp';

import { HttpError } from '../../shared/errors/http-error.js';
import type { MediaSize } from './media.validation.js';

/** SVG is absent on purpose: it is a document, which can reference other files. */
export const IMAGE_MIME_TYPES = new Set([
  'image/apng',
  'image/avif',
  'image/gif',
  'image/jpeg',
  'image/png',
  'image/tiff',
  'image/webp',
]);

const MAX_INPUT_PIXELS = 110_000_000;
const MAX_OUTPUT_BYTES = 1_000_000;
/** Tried in order. The last one fits even random noise. */
const JPEG_ATTEMPTS = [
  { scale: 1, quality: 85 },
  { scale: 1, quality: 70 },
  { scale: 0.75, quality: 70 },
  { scale: 0.5, quality: 60 },
];

/** Bounds the memory that decoded images hold. */
const compressionQueue = new PQueue({ concurrency: 2 });

/** A file path, or the bytes of a file. */
type ImageSource = string | Uint8Array;

export interface CompressedImage {
  bytes: Buffer;
  mimeType: `image/${string}`;
  size: MediaSize;
}

function throwUnreadableError(cause: unknown): never {
  throw new HttpError(422, 'MEDIA_UNREADABLE', 'The image cannot be decoded', { cause });
}

/** Reads the header only. */
export async function readImageMetadata(source: ImageSource): Promise<Metadata> {
  const metadata = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableError);
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > MAX_INPUT_PIXELS) {
    throw new HttpError(
      413,
      'IMAGE_TOO_LARGE',
      `pixelCount ${pixelCount} exceeds ${MAX_INPUT_PIXELS}`,
    );
  }
  return metadata;
}

/** Returns encoders of the decoded image, best quality first. */
async function createEncoders(source: ImageSource, maxSidePx: number): Promise<Sharp[]> {
  const { format, hasAlpha } = await readImageMetadata(source);
  const { data: pixels, info } = await sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableError);
  const raw = { width: info.width, height: info.height, channels: info.channels };

  const jpegEncoders = JPEG_ATTEMPTS.map(({ scale, quality }) =>
    sharp(pixels, { raw })
      .resize(Math.ceil(raw.width * scale))
      .flatten({ background: 'white' })
      .jpeg({ quality }),
  );
  const prefersPng = format === 'png' || hasAlpha;
  return prefersPng ? [sharp(pixels, { raw }).png(), ...jpegEncoders] : jpegEncoders;
}

/** Returns an upright sRGB image under 1 MB, as JPEG or PNG, without metadata. */
export function compressImage(source: ImageSource, maxSidePx: number): Promise<CompressedImage> {
  return compressionQueue.add(async (): Promise<CompressedImage> => {
    for (const encoder of await createEncoders(source, maxSidePx)) {
      const { data: bytes, info } = await encoder.toBuffer({ resolveWithObject: true });
      const { format, width, height } = info;
      if (bytes.length < MAX_OUTPUT_BYTES) {
        return { bytes, mimeType: `image/${format}`, size: { width, height } };
      }
    }
    throw new HttpError(413, 'IMAGE_TOO_LARGE', `No encoding is under ${MAX_OUTPUT_BYTES} bytes`);
  });
}
