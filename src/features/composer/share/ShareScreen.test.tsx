import { act, screen } from '@testing-library/react-native';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState } from 'react-native';

import { addAccount, getAccounts } from '@/auth/accounts';
import { writeTokens } from '@/auth/tokens';
import { incomingShare } from '@/services/incomingShare';
import {
  enterText,
  getButton,
  pressButton,
  signInWithComposerServices,
} from '@/testing/composerHarness';
import { buildPost } from '@/testing/fixtures';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { TEST_ACCOUNT } from '@/testing/testAccount';

import { ShareScreen } from './ShareScreen';

jest.mock('expo-router', () => ({
  router: { canGoBack: () => true, back: jest.fn() },
  useIsFocused: () => true,
  useNavigation: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const post = buildPost();
const POST_URL = 'https://bsky.app/profile/mira.example.com/post/3kaaa';

let backend;
let services;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  clearSharedPayloads.mockReset().mockImplementation(() => getSharedPayloads.mockReturnValue([]));
  ({ backend, services } = await signInWithComposerServices({ incomingShare }));
  backend.setHandler('GET /handles/mira.example.com', () => ({ did: post.author.did }));
  backend.setHandler(`GET /posts/${post.uri}`, () => post);
});

async function openShare(...payloads) {
  getSharedPayloads.mockReturnValue(payloads);
  renderWithAccount(<ShareScreen />, services);
  await screen.findByText('Anyone can reply');
}

it.each([
  `${POST_URL}/`,
  `${POST_URL}?ref=share`,
  `https://bsky.app/profile/${post.author.did}/post/3kaaa`,
])('turns %s into a quote, not a link card', async (value) => {
  await openShare({ shareType: 'url', value });

  expect(await screen.findByLabelText(/^Quoting Ash Lindqvist/)).toBeVisible();
  expect(screen.getByLabelText('Post text')).toBeEmptyElement();
  expect(backend.getRequests('GET /link-card')).toEqual([]);
});

it('keeps the link of a post that forbids quotes', async () => {
  backend.setHandler(`GET /posts/${post.uri}`, () => ({ ...post, isQuoteDisabled: true }));

  await openShare({ shareType: 'url', value: POST_URL });

  expect(await screen.findByText(/doesn't allow quotes/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Post text')).toHaveTextContent(POST_URL);
});

it('writes a URL once when it arrives both alone and in the text', async () => {
  await openShare(
    { shareType: 'text', value: 'Read https://example.com' },
    { shareType: 'url', value: 'https://example.com' },
  );

  expect(screen.getByLabelText('Post text')).toHaveTextContent('Read https://example.com');
  expect(await screen.findByText('Night trains')).toBeVisible();
});

it('copies a shared image before clearing the share', async () => {
  const copyFile = jest.spyOn(services.draftFiles, 'copyFile');

  await openShare({ shareType: 'image', value: 'content://photos/1' });

  expect(getButton('Remove image 1')).toBeVisible();
  expect(copyFile.mock.invocationCallOrder[0]).toBeLessThan(
    clearSharedPayloads.mock.invocationCallOrder[0],
  );
});

it('adds a second share to what is being written', async () => {
  await openShare({ shareType: 'text', value: 'First' });
  await enterText('First, edited');

  getSharedPayloads.mockReturnValue([{ shareType: 'text', value: 'Second' }]);
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(screen.getByLabelText('Post text')).toHaveTextContent('First, edited Second');
});

it('posts as the chosen account without activating it', async () => {
  const did = 'did:plc:second';
  addAccount({ ...TEST_ACCOUNT, did, handle: 'second.test', displayName: 'Second' });
  await writeTokens(services.secureStorage, did, {
    accessJwt: 'access-second',
    refreshJwt: 'refresh',
  });
  await openShare({ shareType: 'text', value: 'Hello' });

  await pressButton(/Change account/);
  await pressButton(/@second\.test/);
  await screen.findByLabelText(/^Posting as Second/);
  await pressButton('Post');

  expect(backend.getRequests('POST /posts')).toMatchObject([{ accessToken: 'access-second' }]);
  expect(getAccounts().find(({ isActive }) => isActive).did).toBe(TEST_ACCOUNT.did);
});
