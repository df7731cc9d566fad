import type { FeedItem } from '@/api/generated/types.gen';

/** A batch is due once a stale item is among this many items nearest to the reading position. */
const NEARBY_ITEM_COUNT = 50;

/**
 * Merges `windows`, each newest first, into distinct items ordered by their distance from the
 * position at `sortedAt`. A window that does not reach the position is measured from its top.
 */
export function sortByDistance(windows: FeedItem[][], sortedAt: string | undefined): FeedItem[] {
  const entries = windows.flatMap((items) => {
    const positionIndex = sortedAt ? items.findIndex((item) => item.sortedAt <= sortedAt) : 0;
    const startIndex = Math.max(0, positionIndex);
    return items.map((item, index) => ({ item, distance: Math.abs(index - startIndex) }));
  });
  entries.sort((first, second) => first.distance - second.distance);
  return [...new Map(entries.map(({ item }) => [item.itemKey, item])).values()];
}

/** Defers distant items until the position is near them, to stay within the network's rate limit. */
export function selectBatch(
  nearestItems: FeedItem[],
  staleKeys: ReadonlySet<string>,
  maxItemCount: number,
): FeedItem[] {
  const isStale = ({ itemKey }: FeedItem): boolean => staleKeys.has(itemKey);
  if (!nearestItems.slice(0, NEARBY_ITEM_COUNT).some(isStale)) return [];
  return nearestItems.filter(isStale).slice(0, maxItemCount);
}
