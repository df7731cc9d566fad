import type { ThreadRow } from './threadRows';

/** The reading line's default offset, as a fraction of the viewport's height. */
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

/**
 * The line starts at the top of the viewport and ends at its bottom, so that it passes every reply.
 * Between the first and the last half screen of scrolling it stays at `READING_LINE_FRACTION`.
 */
function getReadingLine(list: ThreadGeometry): number {
  const focusedIndex = list.data.findIndex((row) => row.type === 'focused');
  const scrolledPt = list.scroll - list.positionAtIndex(focusedIndex);
  if (scrolledPt <= 0) return list.scroll;

  const transitionPt = Math.min(list.scrollLength / 2, scrolledPt + list.distanceFromEnd);
  const startProgress = Math.min(1, scrolledPt / transitionPt);
  const endProgress = Math.max(0, 1 - list.distanceFromEnd / transitionPt);
  const fraction =
    READING_LINE_FRACTION * startProgress + (1 - READING_LINE_FRACTION) * endProgress;
  return list.scroll + list.scrollLength * fraction;
}

/**
 * Returns the key of the reply being read: `selectedKey` while its row is visible, and otherwise
 * the reply at the reading line.
 */
export function findReadingKey(list: ThreadGeometry, selectedKey?: string): string | undefined {
  const visibleRows = list.data.slice(list.start, list.end + 1);
  if (visibleRows.some((row) => row.key === selectedKey)) return selectedKey;

  const lineOffsetPt = getReadingLine(list);
  return visibleRows.findLast(
    (row, index) =>
      row.type === 'reply' && list.positionAtIndex(list.start + index) <= lineOffsetPt,
  )?.key;
}
