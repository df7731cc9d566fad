export interface Sortable {
  /** Unique within a list. Also the paging cursor. */
  sortKey: string;
}

/** Builds a key that orders by `time`, then by `tieBreaker`. */
export function buildSortKey(time: string, tieBreaker: string): string {
  return `${String(Math.max(0, Date.parse(time))).padStart(13, '0')}__${tieBreaker}`;
}

/** Returns the index of the first item whose key is not less than `sortKey`. */
export function findLowerBound(items: readonly Sortable[], sortKey: string): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const item = items[middle];
    if (item && item.sortKey < sortKey) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A multimap whose lists stay in ascending `sortKey` order. */
export class SortedIndex<Item extends Sortable> {
  readonly #itemsByKey = new Map<string, Item[]>();

  list(key: string): readonly Item[] {
    return this.#itemsByKey.get(key) ?? [];
  }

  /** Replaces an item that has the same `sortKey`. */
  add(key: string, item: Item): void {
    const items = this.#itemsByKey.get(key) ?? [];
    const index = findLowerBound(items, item.sortKey);
    items.splice(index, items[index]?.sortKey === item.sortKey ? 1 : 0, item);
    this.#itemsByKey.set(key, items);
  }

  remove(key: string, sortKey: string): void {
    const items = this.#itemsByKey.get(key) ?? [];
    const index = findLowerBound(items, sortKey);
    if (items[index]?.sortKey === sortKey) items.splice(index, 1);
  }
}
