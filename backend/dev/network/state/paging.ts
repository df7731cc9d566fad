import { findLowerBound, type Sortable } from './sorted-index.js';

const DEFAULT_LIMIT = 50;

export interface PageParams {
  limit?: number;
  cursor?: string;
}

export interface Page<Item> {
  items: Item[];
  cursor?: string;
}

/** Every full page has a cursor, so the last page can be empty, as on the real network. */
export function getPageNewestFirst<Item extends Sortable>(
  ascendingItems: readonly Item[],
  { limit = DEFAULT_LIMIT, cursor }: PageParams,
  isIncluded: (item: Item) => boolean = () => true,
): Page<Item> {
  const endIndex = cursor ? findLowerBound(ascendingItems, cursor) : ascendingItems.length;
  const items: Item[] = [];
  for (let index = endIndex - 1; index >= 0 && items.length < limit; index -= 1) {
    const item = ascendingItems[index];
    if (item && isIncluded(item)) items.push(item);
  }
  return { items, cursor: items.length === limit ? items.at(-1)?.sortKey : undefined };
}

/** Pages a list that has no time order. */
export function getPageByOffset<Item>(
  allItems: readonly Item[],
  { limit = DEFAULT_LIMIT, cursor }: PageParams,
): Page<Item> {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: allItems.slice(startIndex, endIndex),
    cursor: endIndex < allItems.length ? String(endIndex) : undefined,
  };
}
