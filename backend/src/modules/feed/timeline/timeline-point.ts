import type { Position } from '../../position/position.validation.js';
import { buildItemKey } from '../feed.mapper.js';
import type { FeedItem } from '../feed.validation.js';
import type { TimelinePoint } from './timeline-cursor.js';

export function getPoint(item: FeedItem | undefined): TimelinePoint | undefined {
  return item && { itemKey: item.itemKey, sortedAt: item.sortedAt };
}

export function buildPositionPoint({
  postUri,
  reposterDid,
  sortedAt,
}: Pick<Position, 'postUri' | 'reposterDid' | 'sortedAt'>): TimelinePoint {
  return {
    itemKey: buildItemKey(postUri, reposterDid),
    sortedAt: new Date(sortedAt).toISOString(),
  };
}

/** Returns the index of the item that `point` names. A later repost with its key does not match. */
export function findItemIndex(items: FeedItem[], point: TimelinePoint): number | undefined {
  const index = items.findIndex(
    (item) => item.itemKey === point.itemKey && item.sortedAt <= point.sortedAt,
  );
  return index === -1 ? undefined : index;
}

/**
 * Returns the index of the item at `point`, or else of the nearest strictly older item. The result
 * is `items.length` if `items` holds neither.
 */
export function findIndexAtOrBelow(items: FeedItem[], point: TimelinePoint): number {
  return (
    findItemIndex(items, point) ?? items.filter((item) => item.sortedAt >= point.sortedAt).length
  );
}

export function countNewerItems(items: FeedItem[], sortedAt: string): number {
  return items.filter((item) => item.sortedAt > sortedAt).length;
}
