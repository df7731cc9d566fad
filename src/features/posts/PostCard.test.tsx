import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Profiler } from 'react';

import { getHashtagRoute, getThreadRoute } from '@/navigation/routes';
import { buildActor, buildFeedItem, buildPost } from '@/testing/fixtures';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { PostCard } from './PostCard';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const IMAGES = {
  type: 'images',
  images: [{ thumbnailUrl: 'thumbnail', fullsizeUrl: 'fullsize', alt: 'A ridge at dawn' }],
};
const TAG = { type: 'tag', text: '#maps', tag: 'maps' };
const LIKE_ROUTE = `PUT /posts/${buildPost().uri}/engagements/like`;

beforeEach(() => jest.clearAllMocks());

async function renderCards(posts, { services: serviceOverrides, ...props } = {}) {
  const account = await signInTestAccount(serviceOverrides);
  const onRender = jest.fn();
  const cards = posts.map((post, index) => (
    <Profiler key={index} id={post.uri} onRender={onRender}>
      <PostCard post={post} {...props} />
    </Profiler>
  ));
  renderWithAccount(<>{cards}</>, account.services);
  // The icons render again once their font has loaded.
  await act(async () => {});
  return { ...account, onRender };
}

function getCards() {
  return screen.getAllByRole('article');
}

function getActionLabels() {
  return getCards()[0].props.accessibilityActions.map(({ label }) => label);
}

function performAction(actionName) {
  fireEvent(getCards()[0], 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('with a screen reader', () => {
  it('stops once on each of three posts', async () => {
    const post = buildPost({ segments: [TAG], embed: { media: IMAGES } });

    await renderCards([post, post, post], { reposter: buildActor() });

    expect(screen.getAllByRole(/./).map(({ props }) => props.role)).toEqual([
      'article',
      'article',
      'article',
    ]);
  });

  it('reads everything that the card shows', async () => {
    const post = buildPost({
      text: 'Worth the climb',
      createdAt: new Date(Date.now() - 2 * 3_600_000).toISOString(),
      embed: { media: IMAGES, record: { type: 'quote', post: buildPost({ text: 'Go early' }) } },
      likeCount: 2,
      replyCount: 1,
      viewerLike: 'like',
      isEdited: true,
    });

    await renderCards([post], { reposter: buildActor({ displayName: 'Theo Park' }) });

    expect(getCards()[0]).toHaveAccessibleName(
      'Reposted by Theo Park, Ash Lindqvist, Worth the climb, 1 image, A ridge at dawn, ' +
        'Quoting Ash Lindqvist: Go early, 2 hours ago, Edited, 2 likes, 1 reply, Liked, @ash.test',
    );
  });

  it('offers an action for each control in the card', async () => {
    const embed = { media: IMAGES, record: { type: 'quote', post: buildPost() } };

    await renderCards([buildPost({ segments: [TAG], langs: ['pt'], likeCount: 1, embed })], {
      variant: 'focused',
    });

    expect(getActionLabels()).toEqual([
      'Like',
      'Reply',
      'Repost or quote',
      'Translate',
      'View images',
      'Open quoted post',
      'Open #maps',
      'View likes',
      'Save',
      'Share',
      "View author's profile",
      'Post options',
    ]);
  });

  it('opens a tag from its action', async () => {
    await renderCards([buildPost({ segments: [TAG] })]);

    performAction('Open #maps');

    expect(router.push).toHaveBeenCalledWith(getHashtagRoute('maps'));
  });

  it('opens the thread on a double tap', async () => {
    await renderCards([buildPost()]);

    fireEvent(getCards()[0], 'accessibilityTap');

    expect(router.push).toHaveBeenCalledWith(getThreadRoute(buildPost().uri));
  });

  it('withholds the alt text of blurred media until it is shown', async () => {
    const moderation = { action: 'blurMedia', reason: 'label', labelName: 'Graphic media' };
    await renderCards([buildPost({ embed: { media: IMAGES }, moderation })]);
    expect(getCards()[0]).not.toHaveAccessibleName(/A ridge at dawn/);

    performAction('Show media');

    expect(getCards()[0]).toHaveAccessibleName(/A ridge at dawn/);
  });

  it('withholds the text of a hidden quote', async () => {
    const moderation = { action: 'collapse', reason: 'mutedAccount' };
    const record = { type: 'quote', post: buildPost({ text: 'Spoiler', moderation }) };

    await renderCards([buildPost({ embed: { record } })]);

    expect(getCards()[0]).not.toHaveAccessibleName(/Spoiler/);
  });
});

describe('a like', () => {
  it('re-renders every copy of the post and no other post', async () => {
    const { backend, onRender } = await renderCards([
      buildPost(),
      buildPost(),
      buildFeedItem(1).post,
    ]);
    backend.setHandler(LIKE_ROUTE, () => ({ recordUri: 'like' }));
    onRender.mockClear();

    await act(async () => performAction('Like'));

    expect(screen.getAllByRole('article', { name: /1 like, Liked/ })).toHaveLength(2);
    expect(new Set(onRender.mock.calls.map(([uri]) => uri))).toEqual(new Set([buildPost().uri]));
  });

  it('shows at once, and rolls back with a toast if it fails', async () => {
    await renderCards([buildPost()]);

    performAction('Like');

    expect(getCards()[0]).toHaveAccessibleName(/Liked/);
    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
    expect(getCards()[0]).not.toHaveAccessibleName(/Liked/);
  });
});

describe('translation', () => {
  async function requestTranslation(translateText) {
    await renderCards([buildPost({ text: 'Bom dia', langs: ['pt-BR'] })], {
      services: { translator: { translateText } },
    });
    await act(async () => performAction('Translate'));
  }

  it.each([[['en-GB']], [['pt', 'en']], [[]]])('is not offered for langs %j', async (langs) => {
    await renderCards([buildPost({ langs })]);

    expect(getActionLabels()).not.toContain('Translate');
  });

  it.each([
    [/Translating/, () => new Promise(() => {})],
    [/from Portuguese: Hello/, async ({ sourceLanguage }) => ({ text: 'Hello', sourceLanguage })],
    [/This device can't translate/, async () => null],
    [/Couldn't translate/, () => Promise.reject(new Error('Model download failed'))],
  ])('reports %s', async (expectedLabel, translateText) => {
    await requestTranslation(translateText);

    expect(getCards()[0]).toHaveAccessibleName(expectedLabel);
  });

  it('stays hidden if the result arrives after Hide', async () => {
    let resolveTranslation;
    await requestTranslation(() => new Promise((resolve) => (resolveTranslation = resolve)));
    performAction('Hide translation');

    await act(async () => resolveTranslation({ text: 'Hello' }));

    expect(getCards()[0]).not.toHaveAccessibleName(/Hello/);
  });
});

it('explains instead of opening the composer when replies are limited', async () => {
  await renderCards([buildPost({ isReplyDisabled: true })]);

  performAction('Reply');

  expect(await screen.findByText('The author has limited who can reply.')).toBeOnTheScreen();
  expect(router.push).not.toHaveBeenCalled();
});

it('disables Quote when the author forbids quotes', async () => {
  await renderCards([buildPost({ isQuoteDisabled: true })]);

  performAction('Repost or quote');

  expect(await screen.findByRole('button', { name: /doesn't allow quotes/ })).toBeDisabled();
});

it('copies the whole address of a shortened link', async () => {
  const link = {
    type: 'link',
    text: 'example.com/night-tr...',
    uri: 'https://example.com/night-trains',
  };
  await renderCards([buildPost({ segments: [{ type: 'text', text: 'See ' }, link] })]);
  performAction('Post options');

  fireEvent.press(await screen.findByRole('button', { name: 'Copy text' }));

  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(`See ${link.uri}`));
});

it('shows a post with a muted word on request', async () => {
  await renderCards([buildPost({ moderation: { action: 'collapse', reason: 'mutedWord' } })]);
  expect(screen.queryByRole('article')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: /Hidden: muted word/ }));

  expect(await screen.findByRole('article')).toBeOnTheScreen();
});

it('likes the new post after its row is recycled', async () => {
  const { backend, services } = await signInTestAccount();
  backend.setHandler(LIKE_ROUTE, () => ({ recordUri: 'like' }));
  renderWithAccount(
    <PostCard post={buildPost({ uri: `${buildPost().uri}-previous` })} />,
    services,
  );
  screen.rerender(<PostCard post={buildPost()} />);

  fireEvent.press(screen.getByLabelText('Like', { includeHiddenElements: true }));

  await waitFor(() => expect(backend.getRequests(LIKE_ROUTE)).toHaveLength(1));
});
