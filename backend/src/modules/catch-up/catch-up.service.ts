import { randomUUID } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import type { Page } from '../../network/paging.js';
import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import type { FeedItem } from '../feed/feed.validation.js';
import { createFollowingReader } from '../feed/following-reader.js';
import { fetchPosts } from '../post/fetch-posts.js';
import type { BacklogEntry } from './backlog-entry.js';
import { createBacklog, extendBacklog } from './backlog.js';
import type { Backlog } from './backlog.js';
import { mapCatchUp } from './catch-up.mapper.js';
import type { CatchUp, CatchUpInput, CatchUpItemsQuery } from './catch-up.validation.js';
import { selectEntries } from './select-entries.js';

const PAGE_SIZE = 25;
const IDLE_TIMEOUT_MS = 30 * 60 * 1000;
/** Across all accounts. */
const MAX_STORED_ENTRY_COUNT = 100_000;

interface StoredCatchUp {
  accountDid: string;
  includeReplies: boolean;
  backlog: Backlog;
}

/** In memory only: the app starts another catch-up when its own is gone. */
const catchUpsById = new LRUCache<string, StoredCatchUp>({
  maxSize: MAX_STORED_ENTRY_COUNT,
  sizeCalculation: ({ backlog }) => Math.max(1, backlog.entriesByKey.size),
  ttl: IDLE_TIMEOUT_MS,
  ttlAutopurge: true,
  updateAgeOnGet: true,
});

function getStoredCatchUp(account: AccountContext, id: string): StoredCatchUp {
  const stored = catchUpsById.get(id);
  if (stored?.accountDid !== account.did) {
    throw new HttpError(404, 'NOT_FOUND', 'catchUpId is unknown or has expired');
  }
  return stored;
}

async function runScanStep(
  account: AccountContext,
  id: string,
  stored: StoredCatchUp,
): Promise<CatchUp> {
  const reader = await createFollowingReader(account, stored.includeReplies);
  const backlog = await extendBacklog(stored.backlog, reader);
  catchUpsById.set(id, { ...stored, backlog });
  return mapCatchUp(id, backlog);
}

export function startCatchUp(
  account: AccountContext,
  { position, includeReplies }: CatchUpInput,
): Promise<CatchUp> {
  const backlog = createBacklog(position, Date.now());
  return runScanStep(account, randomUUID(), { accountDid: account.did, includeReplies, backlog });
}

export async function continueCatchUp(account: AccountContext, id: string): Promise<CatchUp> {
  const stored = getStoredCatchUp(account, id);
  if (stored.backlog.status !== 'scanning') return mapCatchUp(id, stored.backlog);
  return runScanStep(account, id, stored);
}

async function fetchItems(account: AccountContext, entries: BacklogEntry[]): Promise<FeedItem[]> {
  const uris = entries.flatMap(({ postUri, parentUri }) =>
    parentUri ? [postUri, parentUri] : postUri,
  );
  const posts = await fetchPosts(account, uris);
  return entries.flatMap(({ itemKey, postUri, parentUri, sortedAt, actor, isRepost }) => {
    const post = posts.find(({ uri }) => uri === postUri);
    const parentPost = posts.find(({ uri }) => uri === parentUri);
    const repostedBy = isRepost ? actor : undefined;
    return post ? { itemKey, sortedAt, post, parentPost, repostedBy } : [];
  });
}

export async function listCatchUpItems(
  account: AccountContext,
  id: string,
  query: CatchUpItemsQuery,
): Promise<Page<FeedItem>> {
  const { backlog } = getStoredCatchUp(account, id);
  const entries = selectEntries([...backlog.entriesByKey.values()], query, account.did);
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  return {
    items: await fetchItems(account, entries.slice(startIndex, endIndex)),
    cursor: endIndex < entries.length ? String(endIndex) : undefined,
  };
}

export function deleteCatchUps(accountDid: string): Promise<void> {
  for (const [id, stored] of [...catchUpsById.entries()]) {
    if (stored.accountDid === accountDid) catchUpsById.delete(id);
  }
  return Promise.resolve();
}
