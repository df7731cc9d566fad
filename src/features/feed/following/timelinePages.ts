import type { FeedPage } from '@/api/generated/types.gen';

import { matchesAnchor } from './anchor';
import type { Anchor } from './anchor';

const CACHED_ITEM_COUNT = 300;
/** Enough rows below the anchor for the list to scroll it to the top of a tablet's screen. */
const MIN_OLDER_ITEM_COUNT = 20;

/**
 * Removes the items whose post is in `loadedPages` or earlier in `page`. Of several items with one
 * post, the page's anchor item wins.
 */
export function removeDuplicateItems(page: FeedPage, loadedPages: FeedPage[]): FeedPage {
  const postUris = new Set(loadedPages.flatMap(({ items }) => items.map(({ post }) => post.uri)));
  const anchorItem = page.items.find(({ itemKey }) => itemKey === page.anchorItemKey);
  if (anchorItem) postUris.add(anchorItem.post.uri);

  const items = page.items.filter((item) => {
    const isDuplicate = postUris.has(item.post.uri) && item !== anchorItem;
    postUris.add(item.post.uri);
    return !isDuplicate;
  });
  return { ...page, items };
}

export function containsAnchor(pages: FeedPage[], anchor: Anchor): boolean {
  return pages.some(({ items }) => items.some((item) => matchesAnchor(item, anchor)));
}

function countItems(pages: FeedPage[]): number {
  return pages.reduce((itemCount, page) => itemCount + page.items.length, 0);
}

/** A refresh without new posts adds an empty page. Only the cursors of the outer pages are used. */
function removeInnerEmptyPages(pages: FeedPage[]): FeedPage[] {
  return pages.filter(
    (page, index) => page.items.length > 0 || index === 0 || index === pages.length - 1,
  );
}

/**
 * Selects whole pages with about `CACHED_ITEM_COUNT` items around `anchor`, mostly newer ones. A
 * null anchor stands for the first item. Returns no pages if the anchor is not among them.
 */
export function selectPagesAround(pages: FeedPage[], anchor: Anchor | null): FeedPage[] {
  const items = pages.flatMap((page) => page.items);
  const itemIndex = anchor ? items.findIndex((item) => matchesAnchor(item, anchor)) : 0;
  if (itemIndex === -1) return [];

  let startIndex = anchor ? pages.findIndex((page) => containsAnchor([page], anchor)) : 0;
  let endIndex = startIndex + 1;
  const needsOlderItems = (): boolean =>
    countItems(pages.slice(0, endIndex)) - itemIndex <= MIN_OLDER_ITEM_COUNT;
  const hasCapacity = (): boolean =>
    countItems(pages.slice(startIndex, endIndex)) < CACHED_ITEM_COUNT;

  while (endIndex < pages.length && needsOlderItems()) endIndex += 1;
  while (startIndex > 0 && hasCapacity()) startIndex -= 1;
  while (endIndex < pages.length && hasCapacity()) endIndex += 1;
  return removeInnerEmptyPages(pages.slice(startIndex, endIndex));
}
