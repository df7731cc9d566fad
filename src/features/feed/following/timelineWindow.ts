import { shallow } from 'zustand/shallow';

import type { FeedPage } from '@/api/generated/types.gen';
import type { AccountScope } from '@/auth/AccountScope';
import { getSettingsStore } from '@/storage/settings';
import { getPositionStore, getTimelineCacheStore } from '@/storage/timelineStorage';

import { createAnchor, matchesAnchor } from './anchor';
import type { Anchor } from './anchor';
import { removeDuplicateItems, selectPagesAround } from './timelinePages';
import {
  fetchTimelinePage,
  getLoadedPages,
  getTimelineQueryKey,
  scanForPage,
} from './timelineQuery';
import { getTimelineStore } from './timelineStore';

const MAX_RESTORE_REQUEST_COUNT = 10;

export interface WindowContent {
  pages: FeedPage[];
  includeReplies: boolean;
  isCached?: boolean;
  /** Null for the top of the feed. */
  anchor: Anchor | null;
}

export async function loadTopWindow(
  { did, api }: AccountScope,
  signal?: AbortSignal,
): Promise<WindowContent> {
  const includeReplies = getSettingsStore(did).getState().unifiedReplies;
  const page = await fetchTimelinePage(api, { includeReplies }, signal);
  return { pages: [removeDuplicateItems(page, [])], includeReplies, anchor: null };
}

/**
 * Loads the pages around `target`, from the device's cache if it is there. If its item is gone,
 * the anchor is the nearest older item. Returns null if the backend does not reach that point.
 */
export async function loadWindowAt(
  { did, api }: AccountScope,
  target: Anchor,
  signal?: AbortSignal,
): Promise<WindowContent | null> {
  const includeReplies = getSettingsStore(did).getState().unifiedReplies;
  const { postUri, reposterDid, sortedAt, offsetPx } = target;

  const cache = getTimelineCacheStore(did).getState();
  const cachedPages = selectPagesAround(cache.pages, target);
  if (cachedPages.length > 0 && cache.includeReplies === includeReplies) {
    const anchor = { postUri, reposterDid, sortedAt, offsetPx };
    return { pages: cachedPages, includeReplies, isCached: true, anchor };
  }

  const query = { postUri, reposterDid, sortedAt, includeReplies };
  const page = await scanForPage(api, query, {
    maxRequestCount: MAX_RESTORE_REQUEST_COUNT,
    signal,
  });
  const anchorItem = page?.items.find(({ itemKey }) => itemKey === page.anchorItemKey);
  if (!page || !anchorItem) return null;

  const anchor = createAnchor(anchorItem, matchesAnchor(anchorItem, target) ? offsetPx : 0);
  return { pages: [removeDuplicateItems(page, [])], includeReplies, anchor };
}

/** Replaces the list. The previous window stays on screen until its successor has loaded. */
export function showWindow(
  scope: AccountScope,
  { pages, includeReplies, isCached = false, anchor }: WindowContent,
): void {
  const store = getTimelineStore(scope.did);
  const previousWindow = store.getState().timelineWindow;
  const id = (previousWindow?.id ?? 0) + 1;

  store.setState({
    timelineWindow: { id, initialPages: pages, includeReplies, isCached },
    viewport: anchor,
  });
  if (previousWindow)
    scope.queryClient.removeQueries({ queryKey: getTimelineQueryKey(previousWindow) });
}

/** Stores the pages around the saved position. A window elsewhere leaves the cache as it is. */
export function cacheWindow(scope: AccountScope): void {
  const { timelineWindow } = getTimelineStore(scope.did).getState();
  if (!timelineWindow) return;

  const { position } = getPositionStore(scope.did).getState();
  const pages = selectPagesAround(getLoadedPages(scope, timelineWindow), position);
  const cacheStore = getTimelineCacheStore(scope.did);
  if (pages.length === 0 || shallow(pages, cacheStore.getState().pages)) return;
  cacheStore.setState({ pages, includeReplies: timelineWindow.includeReplies });
}
