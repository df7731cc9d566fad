import { HttpError } from '../../../shared/errors/http-error.js';
import type { FeedPage, FeedQuery } from '../feed.validation.js';
import { readNewerPage } from './newer-page.js';
import { readOlderPage } from './older-page.js';
import { TOP_PAGE_REQUEST } from './page-builder.js';
import { readPositionPage } from './position-page.js';
import { decodeCursor } from './timeline-cursor.js';
import type { TimelineRequest } from './timeline-cursor.js';
import { buildPositionPoint } from './timeline-point.js';
import type { TimelineReader } from './timeline-scan.js';

function parseRequest(query: FeedQuery): TimelineRequest {
  const { cursor, recount, postUri, reposterDid, sortedAt } = query;
  const scanFromTop = { checkpoints: [] };

  if (cursor) {
    const request = decodeCursor(cursor);
    return recount ? { ...request, scan: scanFromTop } : request;
  }
  if (!postUri && !sortedAt) return TOP_PAGE_REQUEST;
  if (!postUri || !sortedAt) {
    throw new HttpError(400, 'INVALID_REQUEST', 'A position requires both postUri and sortedAt');
  }

  const position = buildPositionPoint({ postUri, reposterDid, sortedAt });
  return { type: 'position', scan: scanFromTop, position };
}

/**
 * Pages in both directions over a network that pages only downward from the newest item. Each
 * request scans down to its target from the top, or from a checkpoint that its cursor carries. A
 * scan that needs more network pages than one request allows continues through `retryCursor`.
 */
export async function readTimelinePage(
  reader: TimelineReader,
  query: FeedQuery,
): Promise<FeedPage> {
  const request = parseRequest(query);
  switch (request.type) {
    case 'older':
      return readOlderPage(reader, request);
    case 'newer':
      return readNewerPage(reader, request);
    case 'position':
      return readPositionPage(reader, request);
  }
}
