import type { Server } from '@atproto/xrpc-server';
import { app } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { getPageNewestFirst, type Page, type PageParams } from '../state/paging.js';
import type { StoredRecord } from '../state/stored-record.js';
import { buildUnmutedFeed } from '../views/feed-views.js';
import { requireViewContext } from '../views/view-context.js';
import { toJsonOutput } from '../xrpc.js';

/** A cursor is `<sortKey>~<generation>`. An expired one gives an empty page without a cursor. */
function getTimelinePage(
  state: NetworkState,
  did: string,
  { limit, cursor }: PageParams,
): Page<StoredRecord> {
  const generation = state.faults.getGeneration(did, 'cursor');
  const [sortKey, cursorGeneration] = cursor?.split('~') ?? [];
  if (Number(cursorGeneration) < generation) return { items: [] };

  const follows = state.records.listByAuthor('app.bsky.graph.follow', did);
  const authorDids = new Set([did, ...follows.map(({ value }) => value.subject)]);
  const startMs = state.faults.getTimelineStartMs(did);
  const page = getPageNewestFirst(
    state.records.listFeedItems(),
    { limit, cursor: sortKey },
    (item) => authorDids.has(item.did) && Date.parse(item.indexedAt) >= startMs,
  );
  return { items: page.items, cursor: page.cursor && `${page.cursor}~${generation}` };
}

export function registerTimelineMethods(server: Server, state: NetworkState): void {
  server.add(app.bsky.feed.getTimeline, ({ req, params }) => {
    const context = requireViewContext(state, req);
    const { items, cursor } = getTimelinePage(state, context.viewer.did, params);
    return toJsonOutput({ feed: buildUnmutedFeed(context, items), cursor });
  });
}
