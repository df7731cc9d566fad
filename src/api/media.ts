import type { LocalFile } from '@/services/convertImage';
import type { Uploader, UploadOptions } from '@/services/uploader';
import { waitForDuration } from '@/utils/waitForDuration';

import { ApiError, isTransientError } from './ApiError';
import type { ApiClient } from './client';
import { recheckConnectivity } from './connectivity';
import type { MediaBlob, MediaPurpose, MediaUpload, UploadedImage } from './generated/types.gen';
import { zMediaUpload, zVideoJob } from './generated/zod.gen';
import { parseResponse } from './transport';

const VIDEO_POLL_INTERVAL_MS = 1500;
const MAX_VIDEO_POLL_COUNT = 400;
/** A transient failure of one poll must not fail the upload. */
const MAX_FAILED_POLL_COUNT = 5;

interface MediaUploadRequest extends UploadOptions {
  file: LocalFile;
  purpose: MediaPurpose;
}

/** Returns the blob of an image, or the job that processes a video or an animated GIF. */
export function uploadMedia(
  api: ApiClient,
  uploader: Uploader,
  { purpose, ...request }: MediaUploadRequest,
): Promise<MediaUpload> {
  const url = `${api.baseUrl}/media?purpose=${purpose}`;

  return api.runWithAccessToken(async (accessToken) => {
    const response = await uploader.uploadFile({ ...request, url, accessToken }).catch((error) => {
      if (request.signal?.aborted) throw error;
      recheckConnectivity();
      throw new ApiError('OFFLINE', 'The upload did not reach the backend');
    });
    return parseResponse(response, zMediaUpload);
  });
}

export async function uploadImage(
  api: ApiClient,
  uploader: Uploader,
  request: MediaUploadRequest,
): Promise<UploadedImage> {
  const upload = await uploadMedia(api, uploader, request);
  if (upload.type === 'image') return upload;
  throw new ApiError('UNSUPPORTED_MEDIA_TYPE', `Expected an image, received a ${upload.type}`);
}

/** Polls the job until the network has processed the video. */
export async function waitForVideoBlob(
  api: ApiClient,
  jobId: string,
  { signal, onProgress }: UploadOptions,
): Promise<MediaBlob> {
  const path = `/media/jobs/${encodeURIComponent(jobId)}`;
  let failedPollCount = 0;

  for (let pollCount = 0; pollCount < MAX_VIDEO_POLL_COUNT; pollCount += 1) {
    try {
      const job = await api.request({ path, schema: zVideoJob, signal });
      if (job.blob) return job.blob;
      onProgress?.(job.progress);
    } catch (error) {
      failedPollCount += 1;
      if (!isTransientError(error) || failedPollCount > MAX_FAILED_POLL_COUNT) throw error;
    }
    await waitForDuration(VIDEO_POLL_INTERVAL_MS);
  }
  throw new ApiError('TIMEOUT', `The video job is unfinished after ${MAX_VIDEO_POLL_COUNT} polls`);
}
