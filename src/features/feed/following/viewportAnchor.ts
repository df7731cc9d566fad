import { createAnchor, isSameItem } from './anchor';
import type { Anchor } from './anchor';
import type { TimelineRow } from './timelineRows';

/** Movement below this is rounding, or a finger resting on the list. */
const MIN_SCROLL_DISTANCE_PX = 4;

export interface ListGeometry {
  data: readonly TimelineRow[];
  /** Index of the first visible row. */
  start: number;
  scroll: number;
  scrollLength: number;
  positionAtIndex(index: number): number;
  sizeAtIndex(index: number): number;
}

/** Returns the item being read: the first that is at least half visible or fills half the viewport. */
export function readViewportAnchor(list: ListGeometry): Anchor | null {
  for (let index = list.start; index < list.data.length; index += 1) {
    const row = list.data[index];
    if (row?.type !== 'item') continue;

    const offsetPx = list.scroll - list.positionAtIndex(index);
    const heightPx = list.sizeAtIndex(index);
    if (heightPx - offsetPx >= Math.min(heightPx, list.scrollLength) / 2) {
      return createAnchor(row.item, Math.round(offsetPx));
    }
  }
  return null;
}

/**
 * Tells the user's scrolling from the list's own corrections, which keep the anchor item. Input
 * that reports no gesture, such as a hardware keyboard, counts once it reaches another item.
 */
export function isUserScroll(from: Anchor | null, to: Anchor, hasGesture: boolean): boolean {
  if (!from) return hasGesture;
  if (!isSameItem(from, to)) return true;
  return hasGesture && Math.abs(to.offsetPx - from.offsetPx) >= MIN_SCROLL_DISTANCE_PX;
}
