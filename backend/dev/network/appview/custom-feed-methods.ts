import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { app } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { getPageByOffset, getPageNewestFirst } from '../state/paging.js';
import type { RecordOf } from '../state/stored-record.js';
import { buildGeneratorView } from '../views/card-views.js';
import { buildUnmutedFeed } from '../views/feed-views.js';
import { getViewContext, type ViewContext } from '../views/view-context.js';
import { findVisibleRecord } from '../views/visible-records.js';
import { toJsonOutput } from '../xrpc.js';

function getGenerator(state: NetworkState, uri: string): RecordOf<'app.bsky.feed.generator'> {
  const generator = findVisibleRecord(state, 'app.bsky.feed.generator', uri);
  if (!generator) throw new InvalidRequestError('could not find feed');
  return generator;
}

function buildGeneratorViews(
  context: ViewContext,
  uris: string[],
): app.bsky.feed.defs.GeneratorView[] {
  return uris
    .flatMap((uri) => findVisibleRecord(context.state, 'app.bsky.feed.generator', uri) ?? [])
    .map((generator) => buildGeneratorView(context, generator));
}

export function registerCustomFeedMethods(server: Server, state: NetworkState): void {
  server.add(app.bsky.feed.getFeed, ({ req, params }) => {
    const context = getViewContext(state, req);
    const includesPost = state.feedPredicatesByUri.get(getGenerator(state, params.feed).uri);
    if (!includesPost) throw new InvalidRequestError(`Unknown feed: ${params.feed}`, 'UnknownFeed');

    const posts = state.records.listByCollection('app.bsky.feed.post');
    const { items, cursor } = getPageNewestFirst(posts, params, ({ uri, value }) =>
      includesPost({ uri, text: value.text }),
    );
    return toJsonOutput({ feed: buildUnmutedFeed(context, items), cursor });
  });

  server.add(app.bsky.feed.getFeedGenerator, ({ req, params }) => {
    const view = buildGeneratorView(getViewContext(state, req), getGenerator(state, params.feed));
    return toJsonOutput({ view, isOnline: true, isValid: true });
  });

  server.add(app.bsky.feed.getFeedGenerators, ({ req, params }) =>
    toJsonOutput({ feeds: buildGeneratorViews(getViewContext(state, req), params.feeds) }),
  );

  server.add(app.bsky.feed.getSuggestedFeeds, ({ req, params }) => {
    const { items, cursor } = getPageByOffset([...state.feedPredicatesByUri.keys()], params);
    return toJsonOutput({ feeds: buildGeneratorViews(getViewContext(state, req), items), cursor });
  });
}
