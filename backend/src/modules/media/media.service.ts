import { fileTypeFromFile } from 'file-type';

import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { compressImage, IMAGE_MIME_TYPES, readImageMetadata } from './compress-image.js';
import { mapMediaBlob } from './media.mapper.js';
import type { MediaPurpose, MediaUpload, UploadedImage } from './media.validation.js';
import type { UploadedFile } from './upload-storage.js';
import { startVideoJob } from './video.service.js';

const MAX_IMAGE_BYTES = 60_000_000;
const MAX_SIDE_PX: Record<MediaPurpose, number> = { post: 2000, avatar: 1000, banner: 2000 };

/** Returns the type of the file's content. A PNG declared as a JPEG passes; a video does not. */
async function detectMimeType(file: UploadedFile): Promise<string> {
  const mimeType = (await fileTypeFromFile(file.path))?.mime ?? 'unknown';
  const declaredCategory = /^(image|video)\//.exec(file.mimetype)?.[0] ?? '';
  if (!mimeType.startsWith(declaredCategory)) {
    const message = `file is declared as ${declaredCategory}*, but its content is ${mimeType}`;
    throw new HttpError(415, 'UNSUPPORTED_MEDIA_TYPE', message);
  }
  return mimeType;
}

async function uploadImage(
  account: AccountContext,
  filePath: string,
  maxSidePx: number,
): Promise<UploadedImage> {
  const { bytes, mimeType, size } = await compressImage(filePath, maxSidePx);
  const { body } = await account.client.uploadBlob(bytes, { encoding: mimeType });
  return { type: 'image', blob: mapMediaBlob(body.blob), aspectRatio: size };
}

/** `signal` cancels the transfer of a video to the network. */
export async function uploadMedia(
  account: AccountContext,
  file: UploadedFile,
  purpose: MediaPurpose,
  signal: AbortSignal,
): Promise<MediaUpload> {
  const mimetype = await detectMimeType(file);

  if (purpose === 'post' && mimetype.startsWith('video/')) {
    return { type: 'video', jobId: await startVideoJob(account, { ...file, mimetype }, signal) };
  }
  if (purpose === 'post' && mimetype === 'image/gif') {
    const { pages: frameCount = 1, width, height } = await readImageMetadata(file.path);
    if (frameCount > 1) {
      const jobId = await startVideoJob(account, { ...file, mimetype }, signal);
      return { type: 'video', jobId, aspectRatio: { width, height } };
    }
  }

  if (!IMAGE_MIME_TYPES.has(mimetype)) {
    throw new HttpError(
      415,
      'UNSUPPORTED_MEDIA_TYPE',
      `purpose ${purpose} does not accept ${mimetype} content`,
    );
  }
  if (file.size > MAX_IMAGE_BYTES) {
    throw new HttpError(
      413,
      'IMAGE_TOO_LARGE',
      `sizeBytes ${file.size} exceeds ${MAX_IMAGE_BYTES}`,
    );
  }
  return uploadImage(account, file.path, MAX_SIDE_PX[purpose]);
}
