import { infiniteQueryOptions } from '@tanstack/react-query';
import type {
  DefinedInitialDataInfiniteOptions,
  InfiniteData,
  QueryKey,
} from '@tanstack/react-query';

import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import { fetchFeedPage, FOLLOWING_FEED_KEY } from '@/api/feedItems';
import type { FeedQuery } from '@/api/feedItems';
import type { FeedPage } from '@/api/generated/types.gen';
import type { AccountScope } from '@/auth/AccountScope';

import { removeDuplicateItems } from './timelinePages';
import type { TimelineWindow } from './timelineStore';

/** Bounds a scan that pages the window. At 500 items per request it covers 50,000 items. */
const MAX_PAGING_REQUEST_COUNT = 100;

type TimelineData = InfiniteData<FeedPage, string>;

/** Windows whose next newer page must count `newerItemCount` again. */
const windowsToRecount = new WeakSet<TimelineWindow>();

export function requestRecount(timelineWindow: TimelineWindow): void {
  windowsToRecount.add(timelineWindow);
}

export function getTimelineQueryKey(timelineWindow: TimelineWindow): QueryKey {
  return ['timeline', timelineWindow.id];
}

export function getLoadedPages(
  { queryClient }: AccountScope,
  timelineWindow: TimelineWindow,
): FeedPage[] {
  const data = queryClient.getQueryData<TimelineData>(getTimelineQueryKey(timelineWindow));
  return data?.pages ?? timelineWindow.initialPages;
}

interface ScanOptions {
  maxRequestCount: number;
  signal?: AbortSignal;
}

/** Follows `retryCursor` until the backend reaches the target. Null after `maxRequestCount`. */
export async function scanForPage(
  api: ApiClient,
  query: FeedQuery,
  { maxRequestCount, signal }: ScanOptions,
): Promise<FeedPage | null> {
  let nextQuery = query;
  for (let requestCount = 0; requestCount < maxRequestCount; requestCount += 1) {
    const page = await fetchFeedPage(api, FOLLOWING_FEED_KEY, nextQuery, signal);
    if (!page.retryCursor) return page;
    nextQuery = { cursor: page.retryCursor, includeReplies: query.includeReplies };
  }
  return null;
}

export async function fetchTimelinePage(
  api: ApiClient,
  query: FeedQuery,
  signal?: AbortSignal,
): Promise<FeedPage> {
  const page = await scanForPage(api, query, { maxRequestCount: MAX_PAGING_REQUEST_COUNT, signal });
  if (!page) throw new ApiError('TIMEOUT', `No page after ${MAX_PAGING_REQUEST_COUNT} requests`);
  return page;
}

/** If the feed was empty when the window opened, its first posts arrive as the page above. */
function getOlderCursor(lastPage: FeedPage, pages: FeedPage[]): string | null {
  const wasFeedEmpty = lastPage.isTop && lastPage.items.length === 0;
  const oldestPage = wasFeedEmpty ? pages.findLast(({ items }) => items.length > 0) : lastPage;
  return oldestPage?.olderCursor ?? null;
}

/** The window only grows: a refetch or `maxPages` would replace the rows that the user is reading. */
export function getTimelineQueryOptions(
  scope: AccountScope,
  timelineWindow: TimelineWindow,
): DefinedInitialDataInfiniteOptions<FeedPage, Error, InfiniteData<FeedPage>, QueryKey, string> {
  const { initialPages, includeReplies } = timelineWindow;

  return infiniteQueryOptions({
    queryKey: getTimelineQueryKey(timelineWindow),
    queryFn: async ({ pageParam: cursor, signal }) => {
      const loadedPages = getLoadedPages(scope, timelineWindow);
      const recount =
        cursor === loadedPages[0]?.newerCursor && windowsToRecount.has(timelineWindow);
      const page = await fetchTimelinePage(scope.api, { cursor, includeReplies, recount }, signal);
      if (recount) windowsToRecount.delete(timelineWindow);
      return removeDuplicateItems(page, loadedPages);
    },
    // The page parameters of the initial pages are never used, because the query never refetches.
    initialData: { pages: initialPages, pageParams: initialPages.map(() => '') },
    initialPageParam: '',
    getPreviousPageParam: (page) => page.newerCursor,
    getNextPageParam: getOlderCursor,
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
}
