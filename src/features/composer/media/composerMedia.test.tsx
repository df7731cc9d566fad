import { screen } from '@testing-library/react-native';

import { CameraPermissionError } from '@/services/mediaPicker';
import {
  enterText,
  getButton,
  PHOTO,
  pressButton,
  signInWithComposerServices,
  VIDEO,
} from '@/testing/composerHarness';
import { renderWithAccount } from '@/testing/renderWithAccount';

import { ComposerScreen } from '../ComposerScreen';

jest.mock('expo-router', () => ({
  router: { canGoBack: () => true, back: jest.fn() },
  useIsFocused: () => true,
  useNavigation: jest.fn(),
}));

let services;

beforeEach(async () => {
  ({ services } = await signInWithComposerServices());
  renderWithAccount(<ComposerScreen />, services);
  await screen.findByText('Anyone can reply');
});

it.each([
  ['A post can have up to 4 images.', Array(5).fill(PHOTO), 4],
  [
    'A post can have up to 4 images, or 1 video, or 1 GIF.',
    [PHOTO, { ...PHOTO, mime: 'image/gif' }],
    1,
  ],
  ['Videos can be up to 3 minutes long.', [{ ...VIDEO, durationMs: 181_000 }], 0],
  ['Videos can be up to 100 MB.', [{ ...VIDEO, sizeBytes: 105_000_000 }], 0],
  [
    "That file isn't a photo, video or GIF that Dogear can use.",
    [{ ...PHOTO, mime: 'application/pdf' }],
    0,
  ],
])('refuses a file with "%s"', async (message, files, attachedCount) => {
  services.mediaPicker.pickFiles.mockResolvedValue(files);

  await pressButton('Add images');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^Remove/ })).toHaveLength(attachedCount);
});

it('attaches the photos beside an unreadable one', async () => {
  services.mediaPicker.pickFiles.mockResolvedValue([PHOTO, PHOTO]);
  services.mediaPicker.convertImage.mockRejectedValueOnce(new Error('Not an image'));

  await pressButton('Add images');

  expect(await screen.findByText("That file is damaged and can't be read.")).toBeOnTheScreen();
  expect(getButton('Remove image 1')).toBeVisible();
});

it('marks missing alt text without blocking the post', async () => {
  await pressButton('Add images');

  expect(screen.getByText('Add alt text')).toBeVisible();
  expect(getButton('Post')).toBeEnabled();
});

it('keeps alt text over the limit, and blocks the post', async () => {
  await pressButton('Add images');
  await pressButton('Add alt text for image 1');

  await enterText('a'.repeat(2001), 'Description');
  await pressButton('Done');

  expect(screen.getByText('Alt text can have up to 2,000 characters.')).toBeVisible();
  expect(getButton('Post')).toBeDisabled();
});

it('puts the link of a replaced card back into the text', async () => {
  await enterText('https://example.com');
  await enterText('Look');

  await pressButton('Add images');

  expect(screen.getByLabelText('Post text')).toHaveTextContent('Look https://example.com');
});

it('links to the system settings when the camera is not allowed', async () => {
  services.mediaPicker.pickFiles.mockRejectedValue(new CameraPermissionError());

  await pressButton('Open camera');
  await pressButton('Take a photo');

  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
});
