import type { DatetimeString, DidString } from '@atproto/lex';
import type { app } from '@bsky/sdk/lexicons';

import { detectMimeType } from '../mime-type.js';
import type { NetworkState } from '../state/network-state.js';

type JobStatus = app.bsky.video.defs.JobStatus;

export interface VideoJob {
  jobId: string;
  did: DidString;
  sizeBytes: number;
  partCount: number;
  expiresAt: DatetimeString;
  partsByNumber: Map<number, Buffer>;
  uploadState: 'created' | 'completed' | 'aborted';
  /** Set once the upload is processed. */
  finalStatus?: JobStatus;
}

export function buildEncodingStatus({ jobId, did }: VideoJob): JobStatus {
  return { jobId, did, state: 'JOB_STATE_ENCODING', progress: 50 };
}

/**
 * Stores the uploaded bytes as the account's `video/mp4` blob. Nothing is transcoded, so a GIF
 * does not play as a video; it becomes its own thumbnail.
 */
export async function processUpload(
  state: NetworkState,
  { jobId, did, partsByNumber }: VideoJob,
): Promise<JobStatus> {
  const parts = [...partsByNumber].sort(([left], [right]) => left - right).map(([, part]) => part);
  const bytes = Buffer.concat(parts);
  partsByNumber.clear();

  const mimeType = await detectMimeType(bytes);
  const isGif = mimeType === 'image/gif';
  if (!isGif && !mimeType.startsWith('video/')) {
    return {
      jobId,
      did,
      state: 'JOB_STATE_FAILED',
      failureCode: 'validation_failure',
      error: 'The file is not a video',
    };
  }

  // The suffix gives the video blob a CID that differs from its thumbnail's.
  const videoBytes = isGif ? Buffer.concat([bytes, Buffer.from('video')]) : bytes;
  const poster = isGif ? await state.blobs.put(did, { bytes, mimeType }) : undefined;
  const blob = await state.blobs.put(did, {
    bytes: videoBytes,
    mimeType: 'video/mp4',
    posterCid: poster?.ref.toString(),
  });
  return { jobId, did, state: 'JOB_STATE_COMPLETED', progress: 100, blob };
}
