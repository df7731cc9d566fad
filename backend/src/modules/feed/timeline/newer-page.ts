import type { FeedItem, FeedPage } from '../feed.validation.js';
import {
  buildNewerCursor,
  buildPage,
  buildRetryPage,
  getNewerScanState,
  MAX_PAGE_SIZE,
} from './page-builder.js';
import type { NewerRequest } from './timeline-cursor.js';
import { findIndexAtOrBelow, findItemIndex } from './timeline-point.js';
import { TimelineScan } from './timeline-scan.js';
import type { TimelineReader } from './timeline-scan.js';

const OVERLAP_MS = 2 * 60_000;
/** Leaves room for new items when a burst of posts falls within `OVERLAP_MS`. */
const MAX_OVERLAP_ITEM_COUNT = 40;

/** If the edge item is absent, items with its sort time count as new; the app drops duplicates. */
function countNewItems(items: FeedItem[], { edge, includesEdge }: NewerRequest): number {
  const isEdgeNew = includesEdge && findItemIndex(items, edge) !== undefined;
  return findIndexAtOrBelow(items, edge) + (isEdgeNew ? 1 : 0);
}

/** Reads the top of the app's window again, because posts are indexed after their sort time. */
async function readOverlap(
  scan: TimelineScan,
  startIndex: number,
  { edge, overlapLimit = '' }: NewerRequest,
): Promise<FeedItem[]> {
  const earliestTime = new Date(Date.parse(edge.sortedAt) - OVERLAP_MS).toISOString();
  const isInOverlap = (time: string): boolean => time >= earliestTime && time > overlapLimit;
  const endIndex = startIndex + MAX_OVERLAP_ITEM_COUNT;

  await scan.readUntil(() => scan.items.length >= endIndex || !isInOverlap(scan.oldestSortTime));
  return scan.items.slice(startIndex, endIndex).filter((item) => isInOverlap(item.sortedAt));
}

/**
 * Continues from a higher checkpoint after `scan` found nothing above the edge. The edge moves up
 * to the last skipped item, so that a long run of filtered pages is not read again.
 */
function buildHigherRequest(scan: TimelineScan, request: NewerRequest): NewerRequest {
  const higherRequest = { ...request, scan: getNewerScanState(scan, 0) };
  const edge = scan.getLastSkippedItem();
  return edge ? { ...higherRequest, edge, includesEdge: true } : higherRequest;
}

/** Reads the items directly above `request.edge`, followed by an overlap with the app's window. */
export async function readNewerPage(
  reader: TimelineReader,
  request: NewerRequest,
): Promise<FeedPage> {
  const { edge } = request;
  const scan = new TimelineScan(reader, request.scan);
  const isComplete = await scan.readUntil(() => scan.hasReached(edge));
  if (!isComplete) return buildRetryPage({ ...request, scan: scan.getResumeState() });

  const isHistoryTruncated = request.isHistoryTruncated === true || scan.hasEndedAbove(edge);
  const endIndex = countNewItems(scan.items, request);
  if (endIndex === 0 && scan.skippedItemCount > 0) {
    return buildRetryPage({ ...buildHigherRequest(scan, request), isHistoryTruncated });
  }

  const overlapItems = await readOverlap(scan, endIndex, request);
  const startIndex = Math.max(0, endIndex + overlapItems.length - MAX_PAGE_SIZE);
  const range = { startIndex, endIndex, fallbackEdge: edge };
  const page = buildPage(scan, range);
  return {
    ...page,
    items: [...page.items, ...overlapItems],
    newerCursor: buildNewerCursor(scan, range, request.overlapLimit),
    isHistoryTruncated,
  };
}
