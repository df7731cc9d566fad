import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { listDrafts } from '@/storage/drafts';
import {
  BLOB,
  buildUploadResponse,
  enterText,
  getButton,
  pressButton,
  PUBLISHED_URI,
  signInWithComposerServices,
  VIDEO,
} from '@/testing/composerHarness';
import { buildErrorResponse } from '@/testing/FakeBackend';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { restartApp, TEST_ACCOUNT } from '@/testing/testAccount';
import { HOUR_MS } from '@/utils/durations';

import { createRecordKey } from './createRecordKey';
import { ComposerScreen } from '../ComposerScreen';

jest.mock('expo-router', () => ({
  router: { canGoBack: () => true, back: jest.fn() },
  useIsFocused: () => true,
  useNavigation: jest.fn(),
}));

const GATEWAY_TIMEOUT_RESPONSE = buildErrorResponse(504, 'UPSTREAM_UNAVAILABLE');
const EXPECTED_DRAFT = { hasFailed: true, posts: [{ text: 'Ridge', media: [{ kind: 'image' }] }] };
const { did } = TEST_ACCOUNT;

let backend;
let services;

beforeEach(async () => {
  ({ backend, services } = await signInWithComposerServices());
});

async function writePost() {
  renderWithAccount(<ComposerScreen />, services);
  await screen.findByText('Anyone can reply');
  await enterText('Ridge');
  await pressButton('Add images');
}

async function submitFailingPost() {
  await pressButton('Post');
  await screen.findByText(/Your post is saved as a draft/);
}

function listSentPosts() {
  return backend.getRequests('POST /posts').flatMap(({ body }) => body.posts);
}

function stubDuplicateResponse() {
  backend.setHandler('POST /posts', () => ({ uri: PUBLISHED_URI, isDuplicate: true }));
}

it('leaves no draft and no file after a success', async () => {
  await writePost();

  await pressButton('Post');
  await screen.findByText('View');
  await screen.unmountAsync();
  await restartApp();

  expect(listDrafts(did)).toEqual([]);
  expect(await services.draftFiles.listFileNames()).toEqual([]);
});

it('omits the content warning of an image that has been removed', async () => {
  await writePost();
  await pressButton('Add content warning');
  fireEvent.press(screen.getByText('Nudity'));
  await pressButton('Done');
  await pressButton('Remove image 1');

  await pressButton('Post');
  await screen.findByText('View');

  expect(listSentPosts()).toMatchObject([{ contentWarnings: [] }]);
});

it('omits the empty posts of a thread', async () => {
  await writePost();
  await pressButton('Add another post');
  await pressButton('Add another post');
  await enterText('Summit', 'Post 3 of 3');

  await pressButton('Post');

  expect(listSentPosts().map(({ segments }) => segments[0].text)).toEqual(['Ridge', 'Summit']);
});

it('keeps one whole draft and sends nothing while offline', async () => {
  await writePost();
  act(() => onlineManager.setOnline(false));

  await submitFailingPost();

  expect(listDrafts(did)).toMatchObject([EXPECTED_DRAFT]);
  expect(services.uploader.uploadFile).not.toHaveBeenCalled();
});

it('keeps one whole draft and writes no post when an upload fails', async () => {
  services.uploader.uploadFile.mockResolvedValue(
    buildUploadResponse(GATEWAY_TIMEOUT_RESPONSE, 504),
  );
  await writePost();

  await submitFailingPost();

  expect(listDrafts(did)).toMatchObject([EXPECTED_DRAFT]);
  expect(listSentPosts()).toEqual([]);
});

describe('after the write has answered 504', () => {
  beforeEach(async () => {
    backend.setHandler('POST /posts', () => GATEWAY_TIMEOUT_RESPONSE);
    await writePost();
    await submitFailingPost();
  });

  it('keeps one whole draft', () => {
    expect(listDrafts(did)).toMatchObject([EXPECTED_DRAFT]);
  });

  it('retries without uploading again', async () => {
    await pressButton('Post');

    expect(listSentPosts()).toHaveLength(2);
    expect(services.uploader.uploadFile).toHaveBeenCalledTimes(1);
  });

  it('retries with the same record key after a restart', async () => {
    stubDuplicateResponse();
    await screen.unmountAsync();
    await restartApp();
    renderWithAccount(<ComposerScreen draftId={listDrafts(did)[0].id} />, services);

    await pressButton('Post');
    await screen.findByText('Posted');

    const [firstPost, retriedPost] = listSentPosts();
    expect(retriedPost.recordKey).toBe(firstPost.recordKey);
    expect(listDrafts(did)).toEqual([]);
  });

  it('keeps later edits when the first attempt turns out to be published', async () => {
    stubDuplicateResponse();
    await enterText('Ridge, day two');

    await pressButton('Post');

    expect(await screen.findByText(/An earlier try was posted/)).toBeOnTheScreen();
    expect(listDrafts(did)).toMatchObject([
      { firstAttempt: undefined, posts: [{ text: 'Ridge, day two' }] },
    ]);
  });
});

it('uploads again after the network has dropped the blob', async () => {
  backend.setHandler('POST /posts', () => buildErrorResponse(422, 'MEDIA_EXPIRED'));
  await writePost();
  await submitFailingPost();

  await pressButton('Post');

  expect(services.uploader.uploadFile).toHaveBeenCalledTimes(2);
});

describe('with a video', () => {
  beforeEach(async () => {
    services.mediaPicker.pickFiles.mockResolvedValue([VIDEO]);
    await writePost();
  });

  it("posts the job's blob, with the size of the video's first frame", async () => {
    services.uploader.uploadFile.mockResolvedValue(
      buildUploadResponse({ type: 'video', jobId: 'job' }),
    );
    backend.setHandler('GET /media/jobs/job', () => ({ progress: 1, blob: BLOB }));

    await pressButton('Post');

    expect(listSentPosts()[0].media).toEqual({
      type: 'video',
      blob: BLOB,
      alt: '',
      isGif: false,
      aspectRatio: { width: 60, height: 40 },
    });
  });

  it('returns to editing when the upload is cancelled', async () => {
    services.uploader.uploadFile.mockImplementation(({ signal, onProgress }) => {
      onProgress(0.5);
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    });
    await pressButton('Post');
    await screen.findByRole('progressbar', { name: 'Uploading video…' });

    await pressButton('Cancel');

    expect(getButton('Post')).toBeEnabled();
    expect(listSentPosts()).toEqual([]);
  });
});

it('encodes a time as a TID', () => {
  expect(createRecordKey(1_688_137_381_887)).toMatch(/^3jzfcijpj2s[2-7a-z]{2}$/);
});

it.each([
  ['3 hours fast', -3 * HOUR_MS],
  ['2 days slow', 48 * HOUR_MS],
])(
  "takes the record key from the server's clock on a device that is %s",
  async (_name, clockOffsetMs) => {
    backend.clockOffsetMs = clockOffsetMs;
    await writePost();

    await pressButton('Post');

    const serverTimeMs = Date.now() + clockOffsetMs;
    const keys = [
      createRecordKey(serverTimeMs - HOUR_MS),
      listSentPosts()[0].recordKey,
      createRecordKey(serverTimeMs + HOUR_MS),
    ];
    expect([...keys].sort()).toEqual(keys);
  },
);
