import type { FeedItem, FeedPage } from '../feed.validation.js';
import { buildPage, buildRetryPage, MAX_PAGE_SIZE } from './page-builder.js';
import type { OlderRequest, TimelinePoint } from './timeline-cursor.js';
import { countNewerItems, findItemIndex } from './timeline-point.js';
import { TimelineScan } from './timeline-scan.js';
import type { TimelineReader } from './timeline-scan.js';

const MIN_PAGE_SIZE = 20;

/** If the edge item is absent, items with its sort time count as older; the app drops duplicates. */
function findStartIndex(items: FeedItem[], edge: TimelinePoint | undefined): number {
  if (!edge) return 0;
  const edgeIndex = findItemIndex(items, edge);
  return edgeIndex === undefined ? countNewerItems(items, edge.sortedAt) : edgeIndex + 1;
}

/** Reads the items directly below `request.edge`, or the top page if it has no edge. */
export async function readOlderPage(
  reader: TimelineReader,
  request: OlderRequest,
): Promise<FeedPage> {
  const { edge } = request;
  const scan = new TimelineScan(reader, request.scan);
  await scan.readUntil(() => {
    const olderItemCount = scan.items.length - findStartIndex(scan.items, edge);
    return olderItemCount >= MIN_PAGE_SIZE && (!edge || scan.hasReached(edge));
  });

  const startIndex = findStartIndex(scan.items, edge);
  if (startIndex === scan.items.length && !scan.isAtEnd) {
    return buildRetryPage({ ...request, scan: scan.getResumeState() });
  }
  return {
    ...buildPage(scan, { startIndex, endIndex: startIndex + MAX_PAGE_SIZE, fallbackEdge: edge }),
    isHistoryTruncated: edge && scan.hasEndedAbove(edge),
  };
}
