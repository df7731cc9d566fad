import type { FeedPage } from '../feed.validation.js';
import { readOlderPage } from './older-page.js';
import { buildPage, buildRetryPage, MAX_PAGE_SIZE, TOP_PAGE_REQUEST } from './page-builder.js';
import type { PositionRequest, ScanState, TimelinePoint } from './timeline-cursor.js';
import { findIndexAtOrBelow } from './timeline-point.js';
import { TimelineScan } from './timeline-scan.js';
import type { TimelineReader } from './timeline-scan.js';

/** Items on each side of the anchor. A list needs the older ones to scroll the anchor to its top. */
const CONTEXT_ITEM_COUNT = 25;

function hasAnchor({ items }: TimelineScan, position: TimelinePoint): boolean {
  return findIndexAtOrBelow(items, position) < items.length;
}

async function scanToAnchor(
  reader: TimelineReader,
  state: ScanState,
  position: TimelinePoint,
): Promise<TimelineScan> {
  const scan = new TimelineScan(reader, state);
  await scan.readUntil(() => hasAnchor(scan, position));
  return scan;
}

/** A retry can resume directly above the anchor; this repeats it from a higher checkpoint. */
async function includeNewerItems(
  reader: TimelineReader,
  scan: TimelineScan,
  position: TimelinePoint,
): Promise<TimelineScan> {
  if (scan.skippedItemCount === 0 || findIndexAtOrBelow(scan.items, position) > 0) return scan;

  const checkpoints = scan.getCheckpointsAbove(-1);
  const higherScan = await scanToAnchor(reader, { checkpoints }, position);
  return hasAnchor(higherScan, position) ? higherScan : scan;
}

async function readAroundAnchor(scan: TimelineScan, position: TimelinePoint): Promise<FeedPage> {
  const { items } = scan;
  await scan.readUntil(
    () => items.length > findIndexAtOrBelow(items, position) + CONTEXT_ITEM_COUNT,
  );

  const anchorIndex = findIndexAtOrBelow(items, position);
  const startIndex = Math.max(0, anchorIndex - CONTEXT_ITEM_COUNT);
  return {
    ...buildPage(scan, { startIndex, endIndex: startIndex + MAX_PAGE_SIZE }),
    anchorItemKey: items[anchorIndex]?.itemKey,
  };
}

/**
 * Reads the page around the anchor: the item at `request.position`, or the nearest strictly older
 * item. Returns the top page if the network's history holds neither.
 */
export async function readPositionPage(
  reader: TimelineReader,
  request: PositionRequest,
): Promise<FeedPage> {
  const { position } = request;
  const scan = await scanToAnchor(reader, request.scan, position);
  if (hasAnchor(scan, position)) {
    return readAroundAnchor(await includeNewerItems(reader, scan, position), position);
  }
  if (scan.isAtEnd) return readOlderPage(reader, TOP_PAGE_REQUEST);
  return buildRetryPage({ ...request, scan: scan.getResumeState() });
}
