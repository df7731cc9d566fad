import { z } from 'zod';

import type {
  FeedItem,
  FeedPage,
  Post,
  RecheckedItem,
  RecheckedPost,
} from '@/api/generated/types.gen';
import { zRecheckedItem } from '@/api/generated/zod.gen';
import { buildAccountKey } from '@/storage/deviceStorage';
import { memoizeByAccount } from '@/storage/instanceCache';
import { createPersistedStore } from '@/storage/persistedStore';

/** By item key, the results that differ from the item as it was loaded. Null hides the item. */
export type ItemOverrides = Record<string, RecheckedItem | null | undefined>;

/** Not a cache key: were it evicted before the cached posts, hidden posts would show again. */
export const getOverrideStore = memoizeByAccount((did) =>
  createPersistedStore<{ overrides: ItemOverrides }>({
    key: buildAccountKey(did, 'followingOverrides'),
    schema: z.object({
      overrides: z.record(z.string(), zRecheckedItem.nullish().catch(undefined)),
    }),
    initialState: { overrides: {} },
  }),
);

/** Keeps the identity of an overridden item between renders, so that its row does not render. */
const overriddenItems = new WeakMap<FeedItem, { override: RecheckedItem; item: FeedItem }>();

function mergePost(post: Post, { author, moderation, record }: RecheckedPost): Post {
  return { ...post, author, moderation, embed: { ...post.embed, record } };
}

function mergeItem(item: FeedItem, { post, repostedBy, parentPost }: RecheckedItem): FeedItem {
  const isReplacedByOriginal = item.repostedBy !== undefined && repostedBy === undefined;
  return {
    ...item,
    ...(isReplacedByOriginal && { itemKey: item.post.uri, sortedAt: item.post.createdAt }),
    post: mergePost(item.post, post),
    repostedBy,
    parentPost: item.parentPost && parentPost && mergePost(item.parentPost, parentPost),
  };
}

/** Returns undefined if `result` leaves `item` as it is. A missing `result` hides the item. */
function createOverride(item: FeedItem, result: RecheckedItem | undefined): ItemOverrides[string] {
  if (!result) return null;
  return JSON.stringify(mergeItem(item, result)) === JSON.stringify(item) ? undefined : result;
}

export function createOverrides(items: FeedItem[], results: RecheckedItem[]): ItemOverrides {
  const resultsByKey = new Map(results.map((result) => [result.itemKey, result]));
  return Object.fromEntries(
    items.map((item) => [item.itemKey, createOverride(item, resultsByKey.get(item.itemKey))]),
  );
}

/** Returns undefined if `override` hides the item. */
export function applyOverride(
  item: FeedItem,
  override: ItemOverrides[string],
): FeedItem | undefined {
  if (override === null) return undefined;
  if (!override) return item;

  const previous = overriddenItems.get(item);
  const mergedItem = previous?.override === override ? previous.item : mergeItem(item, override);
  overriddenItems.set(item, { override, item: mergedItem });
  return mergedItem;
}

/** Inserts `item` at its sort time, unless that time is in a page that is not loaded yet. */
function insertItem(pages: FeedPage[], item: FeedItem): FeedPage[] {
  const isOlder = ({ sortedAt }: FeedItem): boolean => sortedAt < item.sortedAt;
  const targetPage =
    pages.find(({ items }) => items.some(isOlder)) ??
    pages.slice(-1).find(({ olderCursor }) => olderCursor === null);

  return pages.map((page) => {
    if (page !== targetPage) return page;
    const newerItems = page.items.filter((other) => !isOlder(other));
    return { ...page, items: [...newerItems, item, ...page.items.filter(isOlder)] };
  });
}

export function applyOverrides(pages: FeedPage[], overrides: ItemOverrides): FeedPage[] {
  // Posts that were dropped as duplicates of a repost that is now hidden.
  const originals: FeedItem[] = [];

  const overriddenPages = pages.map((page) => {
    if (page.items.every(({ itemKey }) => overrides[itemKey] === undefined)) return page;
    const items: FeedItem[] = [];
    for (const loadedItem of page.items) {
      const item = applyOverride(loadedItem, overrides[loadedItem.itemKey]);
      if (!item) continue;
      if (item.itemKey === loadedItem.itemKey) items.push(item);
      else originals.push(item);
    }
    return { ...page, items };
  });
  return originals.reduce(insertItem, overriddenPages);
}
