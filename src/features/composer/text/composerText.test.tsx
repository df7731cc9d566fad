import { screen } from '@testing-library/react-native';

import { RichTextInput } from '@/components/RichTextInput';
import {
  enterText,
  getButton,
  pressButton,
  signInWithComposerServices,
} from '@/testing/composerHarness';
import { buildPost } from '@/testing/fixtures';
import { renderWithAccount } from '@/testing/renderWithAccount';

import { ComposerScreen } from '../ComposerScreen';

jest.mock('expo-router', () => ({
  router: { canGoBack: () => true, back: jest.fn() },
  useIsFocused: () => true,
  useNavigation: jest.fn(),
}));

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const LINK = 'https://example.com/trains';

let backend;
let services;

beforeEach(async () => {
  ({ backend, services } = await signInWithComposerServices());
});

async function openComposer(props) {
  renderWithAccount(<ComposerScreen {...props} />, services);
  await screen.findByText(props?.replyToUri ? buildPost().text : 'Anyone can reply');
}

describe('limits', () => {
  beforeEach(() => openComposer());

  it('disables Post at 301 characters and says why', async () => {
    await enterText('a'.repeat(301));

    expect(getButton('Post')).toBeDisabled();
    expect(screen.getByLabelText('1 character too many')).toBeVisible();
    expect(screen.getByText('A post can have up to 300 characters.')).toBeVisible();
  });

  it('disables Post at 121 family emoji and says why', async () => {
    await enterText(FAMILY_EMOJI.repeat(121));

    expect(getButton('Post')).toBeDisabled();
    expect(screen.getByText(/more emoji or symbols than Bluesky can store/)).toBeVisible();
  });

  it.each([
    ['120 family emoji', FAMILY_EMOJI.repeat(120), 180],
    ['a link of 340 characters', `https://example.com/${'a'.repeat(320)}`, 273],
    ['300 characters between blank lines', `\n${'a'.repeat(300)} \n`, 0],
  ])('accepts %s', async (_name, text, remainingCount) => {
    await enterText(text);

    expect(getButton('Post')).toBeEnabled();
    expect(screen.getByLabelText(`${remainingCount} characters left`)).toBeVisible();
  });
});

describe('the link card', () => {
  beforeEach(async () => {
    await openComposer();
    await enterText(LINK);
    await screen.findByText('Night trains');
  });

  it('stays while its URL is edited', async () => {
    await enterText('https://example.com/t ');
    await pressButton('Post');

    expect(backend.getRequests('POST /posts')[0].body.posts[0].media).toEqual({
      type: 'link',
      uri: LINK,
    });
  });

  it('does not return after it is removed', async () => {
    await pressButton('Remove link card');

    await enterText(`${LINK} `);

    expect(screen.queryByText('Night trains')).toBeNull();
  });
});

it.each([
  ['replyToUri', { isReplyDisabled: true }, 'The author has limited who can reply.'],
  ['quoteUri', { isQuoteDisabled: true }, "The author doesn't allow quotes of this post."],
])('explains a restricted %s and disables Post', async (propName, restriction, message) => {
  const post = buildPost(restriction);
  backend.setHandler(`GET /posts/${post.uri}`, () => post);

  await openComposer({ [propName]: post.uri, text: 'Hello' });

  expect(await screen.findByText(message)).toBeVisible();
  expect(getButton('Post')).toBeDisabled();
});

it('suggests a tag from an earlier post', async () => {
  backend.setHandler('GET /suggestions/hashtags', () => ({ items: [] }));
  await openComposer({ text: '#Gardens' });
  await pressButton('Post');
  await openComposer();

  await enterText('More #ga');
  await pressButton('#Gardens');

  expect(screen.getByLabelText('Post text')).toHaveTextContent('More #Gardens');
});

it("renders no other post's input on a keystroke", async () => {
  services.RichTextInput = jest.fn(RichTextInput);
  await openComposer({ text: 'One' });
  await pressButton('Add another post');
  services.RichTextInput.mockClear();

  await enterText('T', 'Post 2 of 2');

  expect(services.RichTextInput.mock.calls.map(([props]) => props['aria-label'])).toEqual([
    'Post 2 of 2',
  ]);
});
