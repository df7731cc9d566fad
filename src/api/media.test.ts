import { File, UploadType } from 'expo-file-system';

import { uploader } from '@/services/uploader';
import { BLOB, buildUploadResponse, VIDEO } from '@/testing/composerHarness';
import { buildErrorResponse } from '@/testing/FakeBackend';
import { signInTestAccount, TEST_ACCOUNT } from '@/testing/testAccount';

import { uploadMedia, waitForVideoBlob } from './media';

const VIDEO_UPLOAD = { type: 'video', jobId: 'job' };
const uploadFile = jest.spyOn(File.prototype, 'upload');

let backend;
let scope;

beforeEach(async () => {
  ({ backend, scope } = await signInTestAccount());
  uploadFile.mockReset().mockResolvedValue(buildUploadResponse(VIDEO_UPLOAD));
});

afterEach(() => jest.useRealTimers());

function uploadVideo() {
  return uploadMedia(scope.api, uploader, { file: VIDEO, purpose: 'post' });
}

it('sends the file as a multipart field', async () => {
  expect(await uploadVideo()).toEqual(VIDEO_UPLOAD);

  expect(uploadFile).toHaveBeenCalledWith(
    `${backend.baseUrl}/media?purpose=post`,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'video/mp4',
    }),
  );
});

it('repeats the upload with a refreshed access token', async () => {
  uploadFile.mockResolvedValueOnce(
    buildUploadResponse(buildErrorResponse(401, 'ACCESS_TOKEN_INVALID'), 401),
  );
  backend.setHandler('POST /session/refresh', () => ({
    accessJwt: 'access-2',
    refreshJwt: 'refresh-2',
    account: TEST_ACCOUNT,
  }));

  await uploadVideo();

  expect(uploadFile.mock.lastCall[1].headers).toEqual({ Authorization: 'Bearer access-2' });
});

it('reports an upload without a response as offline', async () => {
  uploadFile.mockRejectedValue(new Error('Connection lost'));

  await expect(uploadVideo()).rejects.toMatchObject({ code: 'OFFLINE' });
});

it('polls a video job past a failed request until it has a blob', async () => {
  const responses = [
    { progress: 0.5 },
    buildErrorResponse(502, 'UPSTREAM_UNAVAILABLE'),
    { progress: 1, blob: BLOB },
  ];
  backend.setHandler('GET /media/jobs/job', () => responses.shift());
  jest.useFakeTimers();

  const blob = waitForVideoBlob(scope.api, 'job', {});
  await jest.runAllTimersAsync();

  expect(await blob).toEqual(BLOB);
});
