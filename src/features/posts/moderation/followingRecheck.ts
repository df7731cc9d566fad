import { shallow } from 'zustand/shallow';

import { isTransientError } from '@/api/ApiError';
import { FOLLOWING_FEED_KEY } from '@/api/feedItems';
import type { FeedItem, FeedPage } from '@/api/generated/types.gen';
import { MAX_RECHECK_ITEM_COUNT, recheckItems } from '@/api/recheck';
import type { AccountScope } from '@/auth/AccountScope';
import { memoizeByAccount } from '@/storage/instanceCache';
import { getPositionStore, getTimelineCacheStore } from '@/storage/timelineStorage';

import { createOverrides, getOverrideStore } from './itemOverrides';
import type { ItemOverrides } from './itemOverrides';
import { selectBatch, sortByDistance } from './recheckBatch';

const QUERY_KEY = ['followingRecheck'];
/** The size of a batch that only looks for changes made elsewhere. */
const ROUTINE_BATCH_SIZE = 100;
/** After this time another app may have changed a rule, or a muted word may have expired. */
const RESULT_LIFETIME_MS = 5 * 60_000;
const MAX_RETRY_COUNT = 3;

interface RecheckState {
  loadedPages: FeedPage[];
  /** The keys of the items that were moderated before `invalidatedAtMs`. */
  staleKeys: Set<string>;
  invalidatedAtMs: number;
  nextBatchSize: number;
}

function listItems(pages: FeedPage[]): FeedItem[] {
  return pages.flatMap((page) => page.items);
}

function listWindows(did: string, loadedPages: FeedPage[]): FeedItem[][] {
  return [getTimelineCacheStore(did).getState().pages, loadedPages].map(listItems);
}

function listKnownKeys(did: string, loadedPages: FeedPage[]): Set<string> {
  const items = listWindows(did, loadedPages).flat();
  const { overrides } = getOverrideStore(did).getState();
  return new Set([...items.map((item) => item.itemKey), ...Object.keys(overrides)]);
}

/** At launch, everything that the device has stored is stale. */
const getRecheckState = memoizeByAccount((did): RecheckState => ({
  loadedPages: [],
  staleKeys: listKnownKeys(did, []),
  invalidatedAtMs: Date.now(),
  nextBatchSize: ROUTINE_BATCH_SIZE,
}));

export function setLoadedPages(did: string, pages: FeedPage[]): void {
  getRecheckState(did).loadedPages = pages;
}

function invalidateResults(did: string): void {
  const state = getRecheckState(did);
  state.staleKeys = listKnownKeys(did, state.loadedPages);
  state.invalidatedAtMs = Date.now();
}

export function invalidateExpiredResults(did: string): void {
  const ageMs = Date.now() - getRecheckState(did).invalidatedAtMs;
  if (ageMs > RESULT_LIFETIME_MS) invalidateResults(did);
}

/** Also drops the overrides of items that are neither loaded nor cached any more. */
function storeOverrides(did: string, newOverrides: ItemOverrides): void {
  const store = getOverrideStore(did);
  const mergedOverrides = { ...store.getState().overrides, ...newOverrides };

  const overrides: ItemOverrides = {};
  for (const { itemKey } of listWindows(did, getRecheckState(did).loadedPages).flat()) {
    if (mergedOverrides[itemKey] !== undefined) overrides[itemKey] = mergedOverrides[itemKey];
  }
  if (!shallow(overrides, store.getState().overrides)) store.setState({ overrides });
}

async function recheckNextBatch({ did, api }: AccountScope, signal: AbortSignal): Promise<void> {
  const state = getRecheckState(did);
  const { position } = getPositionStore(did).getState();
  const nearestItems = sortByDistance(listWindows(did, state.loadedPages), position?.sortedAt);
  const batch = selectBatch(nearestItems, state.staleKeys, state.nextBatchSize);
  if (batch.length === 0) return;

  const results = await recheckItems(api, FOLLOWING_FEED_KEY, batch, signal);
  // A later change of the rules has made this result stale.
  if (signal.aborted) return;
  storeOverrides(did, createOverrides(batch, results));
  batch.forEach(({ itemKey }) => state.staleKeys.delete(itemKey));
  state.nextBatchSize = ROUTINE_BATCH_SIZE;
}

/** It runs as a query for the sake of react-query's backoff, cancellation and offline pause. */
export function recheckNearbyItems(scope: AccountScope): Promise<void> {
  return scope.queryClient.prefetchQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => recheckNextBatch(scope, signal).then(() => null),
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    staleTime: 0,
  });
}

/** Sends one batch that is large enough for the whole cached window. */
export async function recheckAllItems(scope: AccountScope): Promise<void> {
  await scope.queryClient.cancelQueries({ queryKey: QUERY_KEY });
  invalidateResults(scope.did);
  getRecheckState(scope.did).nextBatchSize = MAX_RECHECK_ITEM_COUNT;
  await recheckNearbyItems(scope);
}
