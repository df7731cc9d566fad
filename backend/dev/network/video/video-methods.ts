import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { toDatetimeString, type DidString } from '@atproto/lex';
import { AuthRequiredError, InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { app, com } from '@bsky/sdk/lexicons';
import type { Request } from 'express';

import { serviceClaimsSchema, verifyToken } from '../auth/tokens.js';
import { getPdsDid, VIDEO_SERVICE_DID } from '../service-dids.js';
import type { NetworkState } from '../state/network-state.js';
import { BLOB_UPLOAD_LIMIT_BYTES, toJsonOutput } from '../xrpc.js';
import { buildEncodingStatus, processUpload, type VideoJob } from './video-job.js';

const { video } = app.bsky;

const PART_SIZE_BYTES = 5 * 1024 * 1024;
const UPLOAD_LIFETIME_MS = 60 * 60 * 1000;

function verifyServiceToken(
  state: NetworkState,
  request: Request,
  aud: string,
  lxm: string,
): DidString {
  const claims = verifyToken(request, serviceClaimsSchema);
  if (claims.aud !== aud || claims.lxm !== lxm) {
    throw new AuthRequiredError(`Service token must have aud ${aud} and lxm ${lxm}`);
  }
  return state.accounts.get(claims.sub).did;
}

function verifyUploadToken(state: NetworkState, request: Request): DidString {
  return verifyServiceToken(
    state,
    request,
    getPdsDid(state.url),
    com.atproto.repo.uploadBlob.$nsid,
  );
}

function assertNotAborted({ jobId, uploadState }: VideoJob): void {
  if (uploadState === 'aborted')
    throw new InvalidRequestError(`Upload ${jobId} was aborted`, 'UploadAborted');
}

function addPart(job: VideoJob, partNumber: number, bytes: Buffer): void {
  assertNotAborted(job);
  if (partNumber > job.partCount) {
    throw new InvalidRequestError(
      `partNumber ${partNumber} exceeds ${job.partCount}`,
      'InvalidPartNumber',
    );
  }
  const expectedBytes = Math.min(
    PART_SIZE_BYTES,
    job.sizeBytes - (partNumber - 1) * PART_SIZE_BYTES,
  );
  if (bytes.length !== expectedBytes) {
    throw new InvalidRequestError(
      `Part has ${bytes.length} bytes, expected ${expectedBytes}`,
      'PartSizeMismatch',
    );
  }
  job.partsByNumber.set(partNumber, bytes);
}

export function registerVideoMethods(server: Server, state: NetworkState): void {
  const jobsById = new Map<string, VideoJob>();

  function getOwnJob(request: Request, jobId: string): VideoJob {
    const did = verifyUploadToken(state, request);
    const job = jobsById.get(jobId);
    if (job?.did !== did) throw new InvalidRequestError(`Unknown jobId ${jobId}`, 'UploadNotFound');
    return job;
  }

  server.add(video.getUploadLimits, ({ req }) => {
    verifyServiceToken(state, req, VIDEO_SERVICE_DID, video.getUploadLimits.$nsid);
    return toJsonOutput({ canUpload: true });
  });

  server.add(video.startUpload, ({ req, input }) => {
    const did = verifyUploadToken(state, req);
    const { sizeBytes } = input.body;
    if (sizeBytes > BLOB_UPLOAD_LIMIT_BYTES) {
      throw new InvalidRequestError(
        `sizeBytes ${sizeBytes} exceeds ${BLOB_UPLOAD_LIMIT_BYTES}`,
        'VideoTooLarge',
      );
    }
    const upload = {
      jobId: randomUUID(),
      partCount: Math.ceil(sizeBytes / PART_SIZE_BYTES),
      expiresAt: toDatetimeString(new Date(Date.now() + UPLOAD_LIFETIME_MS)),
    };
    jobsById.set(upload.jobId, {
      ...upload,
      did,
      sizeBytes,
      partsByNumber: new Map(),
      uploadState: 'created',
    });
    return toJsonOutput({ ...upload, partSizeBytes: PART_SIZE_BYTES });
  });

  server.add(video.uploadPart, async ({ req, params: { jobId, partNumber }, input }) => {
    const bytes = await buffer(input.body);
    addPart(getOwnJob(req, jobId), partNumber, bytes);
    return toJsonOutput({ partNumber, sizeBytes: bytes.length });
  });

  server.add(video.finishUpload, async ({ req, input }) => {
    const job = getOwnJob(req, input.body.jobId);
    assertNotAborted(job);
    if (job.uploadState === 'created') {
      if (job.partsByNumber.size < job.partCount) {
        throw new InvalidRequestError(
          `Received ${job.partsByNumber.size} of ${job.partCount} parts`,
          'MissingParts',
        );
      }
      job.uploadState = 'completed';
      job.finalStatus = await processUpload(state, job);
    }
    // The result is withheld until getJobStatus, so that clients poll as they must in production.
    return toJsonOutput({ completedJobId: job.jobId, jobStatus: buildEncodingStatus(job) });
  });

  server.add(video.getUploadStatus, ({ req, params }) => {
    const job = getOwnJob(req, params.jobId);
    const { jobId, partCount, expiresAt, finalStatus } = job;
    return toJsonOutput({
      jobId,
      state: job.uploadState,
      partCount,
      partSizeBytes: PART_SIZE_BYTES,
      receivedParts: [...job.partsByNumber.keys()],
      expiresAt,
      completedJobId: finalStatus?.jobId,
      jobStatus: finalStatus,
    });
  });

  server.add(video.abortUpload, ({ req, input }) => {
    const job = getOwnJob(req, input.body.jobId);
    if (job.uploadState === 'created') {
      job.uploadState = 'aborted';
      job.partsByNumber.clear();
    }
    return toJsonOutput({ state: job.uploadState, completedJobId: job.finalStatus?.jobId });
  });

  server.add(video.getJobStatus, ({ params: { jobId } }) => {
    const job = jobsById.get(jobId);
    if (!job) throw new InvalidRequestError(`Unknown jobId ${jobId}`, 'NotFound');
    return toJsonOutput({ jobStatus: job.finalStatus ?? buildEncodingStatus(job) });
  });
}
