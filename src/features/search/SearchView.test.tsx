import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildErrorResponse } from '@/testing/FakeBackend';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { SearchView } from './SearchView';

jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useIsFocused: () => true,
  useScrollToTop: jest.fn(),
  useNavigation: () => ({ addListener: () => undefined }),
}));

const TRENDING = { items: [{ tag: 'aurora', topicName: 'Northern lights', authors: [] }] };
const FEED = {
  uri: 'at://did:plc:mira/app.bsky.feed.generator/maps',
  kind: 'feed',
  name: 'Maps',
  description: 'Old and new',
  creator: { did: 'did:plc:mira', handle: 'mira.test', displayName: 'Mira' },
};
const ERROR_RESPONSE = buildErrorResponse(422, 'UPSTREAM_REFUSED');

beforeEach(() => jest.clearAllMocks());

async function renderSearchView({ trending = TRENDING, feeds = { items: [FEED] } } = {}) {
  const { backend, services } = await signInTestAccount();
  backend.setHandler('GET /explore/hashtags', () => trending);
  backend.setHandler('GET /explore/feeds', () => feeds);
  backend.setHandler('GET /saved-feeds', () => ({ items: [{ uri: FEED.uri, isPinned: true }] }));
  for (const path of ['/search/posts', '/search/actors']) {
    backend.setHandler(`GET ${path}`, () => ({ items: [] }));
  }
  renderWithAccount(<SearchView initialQuery="" />, services);
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Pin Maps' })).not.toBeOnTheScreen(),
  );
  return backend;
}

function setText(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

function typeText(text) {
  for (let length = 1; length <= text.length; length += 1) setText(text.slice(0, length));
}

describe('without a query', () => {
  it('shows suggested feeds when trends fail', async () => {
    await renderSearchView({ trending: ERROR_RESPONSE });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Maps, Old and new' })).toBeVisible();
  });

  it('shows trends when suggested feeds fail', async () => {
    await renderSearchView({ feeds: ERROR_RESPONSE });

    expect(screen.getByRole('button', { name: '1. #aurora, Northern lights' })).toBeVisible();
  });

  it('lists the trends after the fifth on "See all"', async () => {
    const items = [...'abcdef'].map((tag) => ({ tag, topicName: 'Letters', authors: [] }));
    await renderSearchView({ trending: { items } });
    expect(screen.queryByText('#f')).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'See all: Trending hashtags' }));

    expect(screen.getByRole('button', { name: '6. #f, Letters' })).toBeVisible();
  });

  it('omits the trending section on a network without trends', async () => {
    await renderSearchView({ trending: { items: [] } });

    expect(screen.queryByText('Trending hashtags')).toBeNull();
  });
});

describe('with a query', () => {
  it('sends one request for a quickly typed word', async () => {
    const backend = await renderSearchView();

    typeText('maps');
    await screen.findByText('No posts found');

    expect(backend.getRequests('GET /search/posts').map(({ query }) => query.q)).toEqual(['maps']);
  });

  it('drops the late response to an earlier query', async () => {
    const backend = await renderSearchView();
    let sendLateResponse;
    backend.setHandler('GET /search/posts', ({ query }) =>
      query.q === 'map' ? new Promise((resolve) => (sendLateResponse = resolve)) : { items: [] },
    );
    setText('map');
    await waitFor(() => expect(sendLateResponse).toBeDefined());
    setText('maps');
    await screen.findByText('No posts found');

    await act(async () => sendLateResponse(ERROR_RESPONSE));

    expect(screen.getByText('No posts found')).toBeOnTheScreen();
  });

  it('searches users for a pasted handle', async () => {
    await renderSearchView();

    setText('\u202A@Mira.example.com\u202C');
    await screen.findByText('No one found');

    expect(screen.getByRole('radio', { name: 'Users' })).toBeChecked();
  });

  it('searches users for a handle that follows a submitted search of posts', async () => {
    await renderSearchView();
    setText('maps');
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    await screen.findByText('No posts found');

    setText('@mira');

    expect(await screen.findByText('No one found')).toBeOnTheScreen();
  });

  it('offers a typed link without opening it', async () => {
    await renderSearchView();

    typeText('bsky.app/profile/mira.test');

    expect(await screen.findByRole('button', { name: 'Open this link' })).toBeVisible();
    expect(router.push).not.toHaveBeenCalled();
  });

  it('names the limit of a query that is too long', async () => {
    await renderSearchView();

    setText('a'.repeat(501));

    expect(await screen.findByText('A search can have up to 500 characters.')).toBeVisible();
  });
});
