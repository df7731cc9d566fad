import type { ThreadRow } from './threadRows';

/** Where the eye rests, as a fraction of the viewport's height. */
const READING_LINE_FRACTION = 0.35;

export interface ThreadGeometry {
  data: readonly ThreadRow[];
  /** The indexes of the first and the last visible row. */
  start: number;
  end: number;
  scroll: number;
  scrollLength: number;
  distanceFromEnd: number;
  positionAtIndex(index: number): number;
}

/** Over the last screen of scrolling the line descends to the bottom, so it reaches every reply. */
function getReadingLine(list: ThreadGeometry): number {
  const focusedIndex = list.data.findIndex((row) => row.type === 'focused');
  const scrolledPx = Math.max(0, list.scroll - list.positionAtIndex(focusedIndex));
  const descentRangePx = Math.min(list.scrollLength, scrolledPx + list.distanceFromEnd);
  const descent = scrolledPx > 0 ? Math.max(0, 1 - list.distanceFromEnd / descentRangePx) : 0;
  const fraction = READING_LINE_FRACTION + (1 - READING_LINE_FRACTION) * descent;
  return list.scroll + list.scrollLength * fraction;
}

/**
 * Returns the key of the reply being read: `selectedKey` while its row is visible, and otherwise
 * the reply at the reading line.
 */
export function findReadingKey(list: ThreadGeometry, selectedKey?: string): string | undefined {
  const visibleRows = list.data.slice(list.start, list.end + 1);
  if (visibleRows.some((row) => row.key === selectedKey)) return selectedKey;

  const linePx = getReadingLine(list);
  return visibleRows.findLast(
    (row, index) => row.type === 'reply' && list.positionAtIndex(list.start + index) <= linePx,
  )?.key;
}
