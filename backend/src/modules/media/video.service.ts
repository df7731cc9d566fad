import { openAsBlob } from 'node:fs';

import type { Client } from '@atproto/lex';
import { app, com } from '@bsky/sdk/lexicons';
import pRetry from 'p-retry';

import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { isXrpcResponseError } from '../../shared/errors/xrpc-error.js';
import { mapMediaBlob } from './media.mapper.js';
import type { VideoJob } from './media.validation.js';
import type { UploadedFile } from './upload-storage.js';
import { createVideoError } from './video-error.js';

const { video } = app.bsky;

const REQUEST_TIMEOUT_MS = 2 * 60_000;
const UPLOAD_TOKEN_LIFETIME_SECONDS = 30 * 60;
const PART_RETRY_OPTIONS = { retries: 2, minTimeout: 200 };

/** Returns a client of the video service that sends a token which the account's PDS has signed. */
async function createAuthorizedClient(
  account: AccountContext,
  claims: com.atproto.server.getServiceAuth.$Params,
): Promise<Client> {
  const { network, config } = account.app;
  const { token } = await account.client.call(com.atproto.server.getServiceAuth, claims, {
    service: null,
  });
  const client = network.createClient(config.network.videoServiceUrl, {
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
  client.headers.set('authorization', `Bearer ${token}`);
  return client;
}

async function assertUploadAllowed(account: AccountContext): Promise<void> {
  const client = await createAuthorizedClient(account, {
    aud: account.app.config.network.videoServiceDid,
    lxm: video.getUploadLimits.$lxm,
  });
  const result = await client.xrpcSafe(video.getUploadLimits);
  if (result.success) {
    if (result.body.canUpload) return;
    throw createVideoError(result.body.error, 'VIDEO_QUOTA_EXCEEDED');
  }
  const isRefusal = isXrpcResponseError(result) && result.status === 401;
  throw isRefusal ? createVideoError(result.error, 'VIDEO_QUOTA_EXCEEDED') : result;
}

/** Reads each part from disk while it is sent. Returns the id of the processing job. */
async function transferFile(
  client: Client,
  file: UploadedFile,
  signal: AbortSignal,
): Promise<string> {
  const content = await openAsBlob(file.path);
  const { jobId, partCount, partSizeBytes } = await client.call(video.startUpload, {
    sizeBytes: file.size,
    mimeType: file.mimetype,
  });

  try {
    for (let partNumber = 1; partNumber <= partCount; partNumber += 1) {
      const body = content.slice((partNumber - 1) * partSizeBytes, partNumber * partSizeBytes);
      const options = { params: { jobId, partNumber }, body, signal };
      await pRetry(() => client.xrpc(video.uploadPart, options), { ...PART_RETRY_OPTIONS, signal });
    }
    const { jobStatus } = await client.call(video.finishUpload, { jobId }, { signal });
    return jobStatus.jobId;
  } catch (error) {
    // An open upload counts against the account's limit until it expires.
    await client.xrpcSafe(video.abortUpload, { body: { jobId } });
    throw error;
  }
}

/** Sends a video or an animated GIF to the video service. Returns the id of the job to poll. */
export async function startVideoJob(
  account: AccountContext,
  file: UploadedFile,
  signal: AbortSignal,
): Promise<string> {
  await assertUploadAllowed(account);
  // The video service stores the result in the account's PDS with this token.
  const client = await createAuthorizedClient(account, {
    aud: `did:web:${new URL(account.pdsUrl).hostname}`,
    lxm: com.atproto.repo.uploadBlob.$lxm,
    exp: Math.floor(Date.now() / 1000) + UPLOAD_TOKEN_LIFETIME_SECONDS,
  });

  try {
    return await transferFile(client, file, signal);
  } catch (error) {
    const isRefusal = isXrpcResponseError(error) && error.status < 500;
    throw isRefusal ? createVideoError(error.error, 'UPSTREAM_REFUSED') : error;
  }
}

export async function getVideoJob(account: AccountContext, jobId: string): Promise<VideoJob> {
  const { network, config } = account.app;
  const { jobStatus } = await network
    .createClient(config.network.videoServiceUrl)
    .call(video.getJobStatus, { jobId });

  if (jobStatus.did !== account.did) {
    throw new HttpError(404, 'NOT_FOUND', 'The account has no job with this jobId');
  }
  // A job for a file that was processed before can report a failure together with the blob.
  if (jobStatus.blob) return { progress: 1, blob: mapMediaBlob(jobStatus.blob) };
  if (jobStatus.state === 'JOB_STATE_FAILED') {
    throw createVideoError(jobStatus.failureCode, 'VIDEO_PROCESSING_FAILED');
  }
  return { progress: (jobStatus.progress ?? 0) / 100 };
}
