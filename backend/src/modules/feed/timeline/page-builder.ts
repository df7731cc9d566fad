import type { FeedPage } from '../feed.validation.js';
import { encodeCursor } from './timeline-cursor.js';
import type { OlderRequest, ScanState, TimelinePoint, TimelineRequest } from './timeline-cursor.js';
import { getPoint } from './timeline-point.js';
import type { TimelineScan } from './timeline-scan.js';

export const MAX_PAGE_SIZE = 100;
export const TOP_PAGE_REQUEST: OlderRequest = { type: 'older', scan: { checkpoints: [] } };

interface PageRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** The point that both cursors continue from if the range is empty. */
  fallbackEdge?: TimelinePoint;
}

/** Returns the state from which a scan reads the items directly above `scan.items[index]`. */
export function getNewerScanState(scan: TimelineScan, index: number): ScanState {
  const checkpoints = scan.getCheckpointsAbove(index - 1);
  const itemCountBetween = scan.skippedItemCount + index - (checkpoints.at(-1)?.itemCount ?? 0);
  const isPageTooSmall = itemCountBetween < MAX_PAGE_SIZE / 2;
  return { checkpoints: isPageTooSmall ? checkpoints.slice(0, -1) : checkpoints };
}

export function buildNewerCursor(
  scan: TimelineScan,
  { startIndex, endIndex, fallbackEdge }: PageRange,
  overlapLimit: string | undefined,
): string {
  const edge = getPoint(scan.items.slice(startIndex, endIndex).at(0)) ?? fallbackEdge;
  if (!edge) return encodeCursor(TOP_PAGE_REQUEST);
  const scanState = getNewerScanState(scan, startIndex);
  return encodeCursor({ type: 'newer', scan: scanState, edge, overlapLimit });
}

function buildOlderCursor(scan: TimelineScan, range: PageRange): string | null {
  const { startIndex, endIndex, fallbackEdge } = range;
  if (scan.isAtEnd && endIndex >= scan.items.length) return null;

  // Without its key, the fallback edge is part of the older page: this page does not hold it.
  const edge =
    getPoint(scan.items.slice(startIndex, endIndex).at(-1)) ??
    (fallbackEdge && { sortedAt: fallbackEdge.sortedAt });
  const checkpoints = scan.getCheckpointsAbove(endIndex);
  const { suspectedEndCursor } = scan.getResumeState();
  return encodeCursor({ type: 'older', scan: { checkpoints, suspectedEndCursor }, edge });
}

/** Every page has both cursors, because the app can store any run of pages as its window. */
export function buildPage(scan: TimelineScan, range: PageRange): FeedPage {
  const items = scan.items.slice(range.startIndex, range.endIndex);
  const newerItemCount = scan.skippedItemCount + range.startIndex;
  const olderCursor = buildOlderCursor(scan, range);
  const overlapLimit = olderCursor ? items.at(-1)?.sortedAt : undefined;
  return {
    items,
    olderCursor,
    newerCursor: buildNewerCursor(scan, range, overlapLimit),
    newerItemCount,
    isTop: newerItemCount === 0,
  };
}

export function buildRetryPage(request: TimelineRequest): FeedPage {
  return {
    items: [],
    olderCursor: null,
    newerCursor: null,
    newerItemCount: 0,
    isTop: false,
    retryCursor: encodeCursor(request),
  };
}
