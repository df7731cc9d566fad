import type { Server } from '@atproto/xrpc-server';
import { app } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { getPageNewestFirst } from '../state/paging.js';
import { buildVisiblePostViews } from '../views/post-views.js';
import {
  buildProfileView,
  buildVisibleProfileViews,
  isActorVisible,
} from '../views/profile-views.js';
import { getViewContext } from '../views/view-context.js';
import { findVisiblePost } from '../views/visible-records.js';
import { toJsonOutput } from '../xrpc.js';

export function registerPostMethods(server: Server, state: NetworkState): void {
  server.add(app.bsky.feed.getPosts, ({ req, params }) => {
    const posts = [...new Set(params.uris)].flatMap((uri) => findVisiblePost(state, uri) ?? []);
    return toJsonOutput({ posts: buildVisiblePostViews(getViewContext(state, req), posts) });
  });

  server.add(app.bsky.feed.getLikes, ({ req, params }) => {
    const context = getViewContext(state, req);
    const { items, cursor } = getPageNewestFirst(
      state.records.listBySubject('app.bsky.feed.like', params.uri),
      params,
    );
    const likes = items
      .filter(({ did }) => isActorVisible(context, did))
      .map(({ did, indexedAt, value }) => ({
        actor: buildProfileView(context, did),
        createdAt: value.createdAt,
        indexedAt,
      }));
    return toJsonOutput({ uri: params.uri, likes, cursor });
  });

  server.add(app.bsky.feed.getRepostedBy, ({ req, params }) => {
    const reposts = state.records.listBySubject('app.bsky.feed.repost', params.uri);
    const { items, cursor } = getPageNewestFirst(reposts, params);
    const dids = items.map(({ did }) => did);
    const repostedBy = buildVisibleProfileViews(getViewContext(state, req), dids);
    return toJsonOutput({ uri: params.uri, repostedBy, cursor });
  });

  server.add(app.bsky.feed.getQuotes, ({ req, params }) => {
    const quotes = state.records.listResponses('quotes', params.uri);
    const { items, cursor } = getPageNewestFirst(quotes, params);
    const posts = buildVisiblePostViews(getViewContext(state, req), items);
    return toJsonOutput({ uri: params.uri, posts, cursor });
  });
}
