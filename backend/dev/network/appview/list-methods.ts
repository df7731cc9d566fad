import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { app } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { getPageNewestFirst } from '../state/paging.js';
import { isRecordOf } from '../state/stored-record.js';
import { buildListView } from '../views/card-views.js';
import { buildUnmutedFeed } from '../views/feed-views.js';
import { buildProfileView, isActorVisible } from '../views/profile-views.js';
import { listMemberDids } from '../views/relationships.js';
import { getViewContext } from '../views/view-context.js';
import { findVisibleRecord, resolveUri } from '../views/visible-records.js';
import { toJsonOutput } from '../xrpc.js';

export function registerListMethods(server: Server, state: NetworkState): void {
  server.add(app.bsky.graph.getList, ({ req, params }) => {
    const context = getViewContext(state, req);
    const list = findVisibleRecord(state, 'app.bsky.graph.list', resolveUri(state, params.list));
    if (!list) throw new InvalidRequestError('List not found');

    const page = getPageNewestFirst(
      state.records.listBySubject('app.bsky.graph.listitem', list.uri),
      params,
    );
    const items = page.items
      .filter(({ value }) => isActorVisible(context, value.subject))
      .map(({ uri, value }) => ({ uri, subject: buildProfileView(context, value.subject) }));
    return toJsonOutput({ list: buildListView(context, list), items, cursor: page.cursor });
  });

  server.add(app.bsky.graph.getLists, ({ req, params }) => {
    const context = getViewContext(state, req);
    const { did } = state.accounts.get(params.actor, 'Profile not found');
    const { items, cursor } = getPageNewestFirst(
      state.records.listByAuthor('app.bsky.graph.list', did),
      params,
    );
    return toJsonOutput({ lists: items.map((list) => buildListView(context, list)), cursor });
  });

  server.add(app.bsky.feed.getListFeed, ({ req, params }) => {
    const context = getViewContext(state, req);
    const memberDids = new Set(listMemberDids(state, params.list));
    const { items, cursor } = getPageNewestFirst(
      state.records.listFeedItems(),
      params,
      (item) => memberDids.has(item.did) && isRecordOf(item, 'app.bsky.feed.post'),
    );
    return toJsonOutput({ feed: buildUnmutedFeed(context, items), cursor });
  });
}
