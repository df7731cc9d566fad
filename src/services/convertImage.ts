import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ActionCrop } from 'expo-image-manipulator';

export interface LocalFile {
  uri: string;
  mime: string;
}

interface ImageSize {
  width: number;
  height: number;
}

export type LocalImage = LocalFile & ImageSize;

/** The largest size that the backend stores. */
const MAX_SIDE_PX = 2000;
const COMPRESSION_QUALITY = 0.92;
/** These keep their format, because JPEG has no transparency. */
const FORMATS_BY_MIME: Record<string, SaveFormat> = {
  'image/png': SaveFormat.PNG,
  'image/webp': SaveFormat.WEBP,
};

function getCenteredCrop(size: ImageSize, aspectRatio: number): ActionCrop['crop'] {
  const width = Math.min(size.width, Math.ceil(size.height * aspectRatio));
  const height = Math.min(size.height, Math.ceil(size.width / aspectRatio));
  return {
    originX: Math.floor((size.width - width) / 2),
    originY: Math.floor((size.height - height) / 2),
    width,
    height,
  };
}

/**
 * Writes an upright, downscaled copy without metadata, in a format that the backend reads: it has
 * no HEIC decoder. `aspectRatio` crops around the centre. Rejects if `file` is not an image.
 */
export async function convertImage(file: LocalFile, aspectRatio?: number): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(file.uri);
  const original = await context.renderAsync();
  const crop = getCenteredCrop(original, aspectRatio ?? original.width / original.height);
  if (aspectRatio) context.crop(crop);
  if (Math.max(crop.width, crop.height) > MAX_SIDE_PX) {
    context.resize(crop.width > crop.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }

  const converted = await context.renderAsync();
  const format = FORMATS_BY_MIME[file.mime] ?? SaveFormat.JPEG;
  const { uri, width, height } = await converted.saveAsync({
    format,
    compress: COMPRESSION_QUALITY,
  });
  // A decoded 48-megapixel photo holds 190 MB, too much to leave to the garbage collector.
  [context, original, converted].forEach((nativeObject) => nativeObject.release());
  return { uri, width, height, mime: `image/${format}` };
}
