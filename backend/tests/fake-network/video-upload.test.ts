import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { cidForRawBytes } from '@atproto/lex';
import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';

import { CLIP_PATH } from '../../dev/seed/clip/clip.js';
import { expectError } from '../support/expect-error.js';
import {
  buildNewPost,
  createImage,
  listPostRecords,
  publishPosts,
  uploadFile,
} from '../support/publishing.js';
import { fakeNetwork } from '../support/test-backend.js';
import { createTestUser } from '../support/test-user.js';

const clip = await readFile(CLIP_PATH);
let user;

beforeEach(async () => {
  fakeNetwork.faults.clear();
  user = await createTestUser();
});

function addFault(method, rule) {
  fakeNetwork.faults.add({ method: `app.bsky.video.${method}`, ...rule });
}

function countRequests(method) {
  return fakeNetwork.faults.countRequests(`app.bsky.video.${method}`, user.did);
}

async function processVideo(bytes, filename) {
  const { body: upload } = await uploadFile(user, bytes, filename).expect(200);
  const { body: job } = await user.api.get(`/media/jobs/${upload.jobId}`).expect(200);
  return { ...upload, ...job };
}

it('transfers a video of several parts unchanged', async () => {
  const video = Buffer.concat([clip, randomBytes(11_000_000)]);

  const { blob } = await processVideo(video, 'clip.mp4');

  expect(blob.ref.$link).toBe((await cidForRawBytes(video)).toString());
});

it('omits the aspect ratio of a video measured 0×0', async () => {
  const { blob } = await processVideo(clip, 'clip.mp4');
  const media = {
    type: 'video',
    blob,
    alt: 'A train',
    isGif: false,
    aspectRatio: { width: 0, height: 0 },
  };

  await publishPosts(user, [buildNewPost('', { media })]).expect(200);

  const [{ embed }] = await listPostRecords(user);
  expect(Object.keys(embed).sort()).toEqual(['$type', 'alt', 'video']);
});

it('posts an animated GIF as a looping video', async () => {
  const frames = await Promise.all(
    [createImage(30, 20), createImage(30, 20, { r: 0, g: 0, b: 0 })].map((frame) =>
      frame.png().toBuffer(),
    ),
  );
  const gif = await sharp(frames, { join: { animated: true } })
    .gif()
    .toBuffer();
  const { blob, aspectRatio } = await processVideo(gif, 'loop.gif');

  await publishPosts(user, [
    buildNewPost('', { media: { type: 'video', blob, alt: '', isGif: true, aspectRatio } }),
  ]);

  const [{ embed }] = await listPostRecords(user);
  expect(embed).toMatchObject({ presentation: 'gif', aspectRatio: { width: 30, height: 20 } });
});

it('sends a failed part again', async () => {
  addFault('uploadPart', { type: 'error', status: 503, times: 1 });

  const { blob } = await processVideo(clip, 'clip.mp4');

  expect(blob.size).toBe(clip.length);
});

it('aborts the upload at the video service when the app cancels', async () => {
  addFault('uploadPart', { type: 'delay', delayMs: 20_000 });
  const request = uploadFile(user, clip, 'clip.mp4');
  const outcome = Promise.allSettled([request]);
  await expect.poll(() => countRequests('uploadPart')).toBe(1);

  request.abort();
  await outcome;

  await expect.poll(() => countRequests('abortUpload')).toBe(1);
});

it.each([
  [
    'getUploadLimits',
    { type: 'error', status: 401, error: 'unconfirmed_email' },
    422,
    'EMAIL_UNCONFIRMED',
  ],
  [
    'getUploadLimits',
    { type: 'response', body: { canUpload: false } },
    422,
    'VIDEO_QUOTA_EXCEEDED',
  ],
  ['startUpload', { type: 'error', status: 400, error: 'VideoTooLong' }, 422, 'VIDEO_TOO_LONG'],
  ['startUpload', { type: 'error', status: 429, error: 'RateLimitExceeded' }, 422, 'RATE_LIMITED'],
  ['finishUpload', { type: 'garbage' }, 502, 'UPSTREAM_UNAVAILABLE'],
])('reports %s answering %o', async (method, rule, status, code) => {
  addFault(method, rule);

  expectError(await uploadFile(user, clip, 'clip.mp4'), status, code);
});

it('reports a failed job', async () => {
  const { jobId } = await processVideo(clip, 'clip.mp4');
  const jobStatus = {
    jobId,
    did: user.did,
    state: 'JOB_STATE_FAILED',
    failureCode: 'encoding_failure',
  };
  addFault('getJobStatus', { type: 'response', body: { jobStatus } });

  expectError(await user.api.get(`/media/jobs/${jobId}`), 422, 'VIDEO_PROCESSING_FAILED');
});

it("hides another account's job", async () => {
  const { jobId } = await processVideo(clip, 'clip.mp4');
  const otherUser = await createTestUser();

  expectError(await otherUser.api.get(`/media/jobs/${jobId}`), 404, 'NOT_FOUND');
});

it('refuses a video as an avatar', async () => {
  expectError(await uploadFile(user, clip, 'clip.mp4', 'avatar'), 415, 'UNSUPPORTED_MEDIA_TYPE');
});
