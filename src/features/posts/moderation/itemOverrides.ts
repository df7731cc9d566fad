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
  return {
    ...item,
    post: mergePost(item.post, post),
    repostedBy,
    parentPost: item.parentPost && parentPost && mergePost(item.parentPost, parentPost),
  };
}

/** Returns undefined if `result` leaves `item` as it is. A missing `result` hides the item. */
export function createOverride(
  item: FeedItem,
  result: RecheckedItem | undefined,
): ItemOverrides[string] {
  if (!result) return null;
  return JSON.stringify(mergeItem(item, result)) === JSON.stringify(item) ? undefined : result;
}

function applyOverride(item: FeedItem, override: ItemOverrides[string]): FeedItem[] {
  if (override === null) return [];
  if (override === undefined) return [item];

  const previous = overriddenItems.get(item);
  const mergedItem = previous?.override === override ? previous.item : mergeItem(item, override);
  overriddenItems.set(item, { override, item: mergedItem });
  return [mergedItem];
}

export function applyOverrides(pages: FeedPage[], overrides: ItemOverrides): FeedPage[] {
  return pages.map((page) => {
    if (page.items.every(({ itemKey }) => overrides[itemKey] === undefined)) return page;
    const items = page.items.flatMap((item) => applyOverride(item, overrides[item.itemKey]));
    return { ...page, items };
  });
}
