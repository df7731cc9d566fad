import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/FakeBackend';
import { buildFeedItem, buildFeedPage } from '@/testing/fixtures';
import { createAccountWrapper } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { jumpToTop } from './timelineJumps';
import { getTimelineQueryKey } from './timelineQuery';
import { getTimelineStore } from './timelineStore';
import { showWindow } from './timelineWindow';
import { useTimelinePages } from './useTimelinePages';

const FEED_ROUTE = 'GET /feeds/following/items';

const newItem = buildFeedItem(0);
const content = { pages: [buildFeedPage([buildFeedItem(1)])], includeReplies: true, anchor: null };

let backend;
let services;
let scope;

function getTimelineWindow() {
  return getTimelineStore(scope.did).getState().timelineWindow;
}

function renderQuery() {
  const wrapper = createAccountWrapper(services);
  return renderHook(() => ({ ...useTimelinePages(getTimelineWindow()).query }), { wrapper }).result;
}

beforeEach(async () => {
  ({ backend, services, scope } = await signInTestAccount());
  scope.queryClient.setQueryDefaults(['timeline'], { retry: false });
  backend.setHandler(FEED_ROUTE, () => buildFeedPage([newItem]));
});

it('loads new posts after a jump to a top that was already loaded', async () => {
  showWindow(scope, { ...content, isCached: true });
  await jumpToTop(scope);

  const query = renderQuery();

  await waitFor(() => expect(query.current.data.pages[0].items).toEqual([newItem]));
});

it('loads new posts when the list mounts again with old pages', async () => {
  showWindow(scope, content);
  const data = { pages: content.pages, pageParams: [''] };
  const updatedAt = Date.now() - 3_600_000;
  scope.queryClient.setQueryData(getTimelineQueryKey(getTimelineWindow()), data, { updatedAt });

  const query = renderQuery();

  await waitFor(() => expect(query.current.data.pages[0].items).toEqual([newItem]));
});

it('does not refresh a window that has just been fetched', () => {
  showWindow(scope, content);

  renderQuery();

  expect(scope.queryClient.isFetching()).toBe(0);
});

it('recovers from a failed page on reconnecting', async () => {
  backend.setHandler(FEED_ROUTE, () => buildErrorResponse(502, 'UPSTREAM_UNAVAILABLE'));
  showWindow(scope, { ...content, isCached: true });
  const query = renderQuery();
  await waitFor(() => expect(query.current.isError).toBe(true));
  backend.setHandler(FEED_ROUTE, () => buildFeedPage([newItem]));

  act(() => onlineManager.setOnline(false));
  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(query.current.data.pages[0].items).toEqual([newItem]));
});
