import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RichTextInput } from '@/components/RichTextInput';

import { signInTestAccount } from './testAccount';

// A query's result then renders within the `act` of the step that requested it.
notifyManager.setScheduler(queueMicrotask);

export const PUBLISHED_URI = 'at://did:plc:reader/app.bsky.feed.post/3knew';
export const BLOB = { $type: 'blob', ref: { $link: 'bafyblob' }, mimeType: 'image/jpeg', size: 1 };
export const PHOTO = { uri: 'file:///cache/photo.jpg', mime: 'image/jpeg', width: 60, height: 40 };
export const VIDEO = { uri: 'file:///cache/clip.mp4', mime: 'video/mp4', width: 0, height: 0 };

export function buildUploadResponse(body: object, status = 200) {
  return { status, body: JSON.stringify(body) };
}

function createFakeDraftFiles() {
  const fileNames = new Set<string>();
  return {
    copyFile: async (_sourceUri: string, fileName: string) => {
      fileNames.add(fileName);
      return { sizeBytes: 1 };
    },
    findFileUri: async (fileName: string) =>
      fileNames.has(fileName) ? `file:///drafts/${fileName}` : undefined,
    listFileNames: async () => [...fileNames],
    deleteFile: async (fileName: string) => void fileNames.delete(fileName),
  };
}

/** Signs in with a device and a backend on which picking, uploading and posting succeed. */
export async function signInWithComposerServices(serviceOverrides = {}) {
  const imageUpload = { type: 'image', blob: BLOB, aspectRatio: { width: 60, height: 40 } };
  const account = await signInTestAccount({
    RichTextInput,
    draftFiles: createFakeDraftFiles(),
    uploader: { uploadFile: jest.fn(async () => buildUploadResponse(imageUpload)) },
    mediaPicker: {
      pickFiles: jest.fn(async () => [PHOTO]),
      convertImage: jest.fn(async () => PHOTO),
      createVideoThumbnail: async () => PHOTO,
    },
    ...serviceOverrides,
  });
  account.backend.setHandler('GET /interaction-settings', () => ({ isQuoteDisabled: false }));
  account.backend.setHandler('POST /posts', () => ({ uri: PUBLISHED_URI, isDuplicate: false }));
  account.backend.setHandler('GET /link-card', ({ query }) => ({
    type: 'link',
    uri: query.url,
    title: 'Night trains',
    description: '',
  }));
  return account;
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp) {
  await waitFor(() => expect(getButton(name)).toBeEnabled());
  await act(async () => fireEvent.press(getButton(name)));
}

/** Replaces the field's text and puts the caret at its end. */
export async function enterText(text: string, label = 'Post text') {
  const selection = { start: text.length, end: text.length };
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  fireEvent(screen.getByLabelText(label), 'selectionChange', { nativeEvent: { selection } });
}
