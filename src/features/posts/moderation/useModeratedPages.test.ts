import { act, renderHook, waitFor } from '@testing-library/react-native';

import { getPositionStore, getTimelineCacheStore } from '@/storage/timelineStorage';
import { buildActor, buildFeedItem, buildFeedPage } from '@/testing/fixtures';
import { createAccountWrapper } from '@/testing/renderWithAccount';
import { restartApp, signInTestAccount } from '@/testing/testAccount';

import { recheckAllItems } from './followingRecheck';
import { useModeratedPages } from './useModeratedPages';

const ROUTE = 'POST /feeds/following/recheck';
const COLLAPSED = { action: 'collapse', reason: 'mutedWord' };

let backend, services, scope;

beforeEach(async () => {
  ({ backend, services, scope } = await signInTestAccount());
  backend.setHandler(ROUTE, buildHandler({}));
});

/** `decisions` holds 'omit' or a post's moderation, by item index. */
function buildHandler(decisions) {
  return ({ body }) => ({
    items: body.items.flatMap(({ postUri }) => {
      const moderation = decisions[postUri.split('/').at(-1)];
      if (moderation === 'omit') return [];
      return { itemKey: postUri, post: { author: buildActor(), moderation } };
    }),
  });
}

function buildPages(itemCount) {
  return [buildFeedPage(Array.from({ length: itemCount }, (_, index) => buildFeedItem(index)))];
}

function renderPages(pages) {
  const wrapper = createAccountWrapper(services);
  return renderHook(() => useModeratedPages(pages)[0].items, { wrapper }).result;
}

function renderCachedPages(pages) {
  getTimelineCacheStore(scope.did).setState({ pages });
  return renderPages(pages);
}

function changeRules(decisions) {
  backend.setHandler(ROUTE, buildHandler(decisions));
  return act(() => recheckAllItems(scope));
}

async function expectBatchSizes(expectedSizes) {
  await waitFor(() => expect(scope.queryClient.isFetching()).toBe(0));
  expect(backend.getRequests(ROUTE).map(({ body }) => body.items.length)).toEqual(expectedSizes);
}

it('hides and collapses items, and keeps the identity of the others', async () => {
  const pages = buildPages(3);
  const items = renderPages(pages);

  await changeRules({ 0: 'omit', 1: COLLAPSED });

  expect(items.current.map(({ post }) => post.moderation)).toEqual([COLLAPSED, undefined]);
  expect(items.current[1]).toBe(pages[0].items[2]);
});

it('brings the items back when the change is undone', async () => {
  const pages = buildPages(3);
  const items = renderPages(pages);
  await changeRules({ 0: 'omit', 1: COLLAPSED });

  await changeRules({});

  expect(items.current).toBe(pages[0].items);
});

it('ignores the result of a recheck that a later change has superseded', async () => {
  const items = renderPages(buildPages(2));
  backend.setHandler(ROUTE, async (request) => {
    backend.setHandler(ROUTE, buildHandler({}));
    await recheckAllItems(scope);
    return buildHandler({ 0: 'omit' })(request);
  });

  await act(() => recheckAllItems(scope));

  await expectBatchSizes([2, 2]);
  expect(items.current).toHaveLength(2);
});

it('hides an item in the first render after a restart', async () => {
  getTimelineCacheStore(scope.did).setState({ pages: buildPages(2) });
  await changeRules({ 0: 'omit' });

  await restartApp();

  expect(renderPages(buildPages(2)).current).toEqual([buildFeedItem(1)]);
  await expectBatchSizes([2, 2]);
});

it('reveals a cached post whose muted word has expired, at launch', async () => {
  const pages = buildPages(1);
  pages[0].items[0].post.moderation = COLLAPSED;

  const items = renderCachedPages(pages);

  await waitFor(() => expect(items.current[0].post.moderation).toBeUndefined());
});

it('sends no request for pages that were just fetched', async () => {
  renderPages(buildPages(3));

  await expectBatchSizes([]);
});

it('limits the batch after a change to 400 items', async () => {
  renderPages(buildPages(1500));

  await changeRules({});

  await expectBatchSizes([400]);
});

it('rechecks 100 cached items at launch, and more as the position approaches them', async () => {
  renderCachedPages(buildPages(150));
  await expectBatchSizes([100]);

  const { sortedAt } = buildFeedItem(90);
  getPositionStore(scope.did).setState({ position: { sortedAt } });

  await expectBatchSizes([100, 50]);
});
