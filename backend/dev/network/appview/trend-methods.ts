import { currentDatetimeString, l } from '@atproto/lex';
import type { Server } from '@atproto/xrpc-server';
import { app } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { buildProfileViewBasic } from '../views/profile-views.js';
import { getViewContext } from '../views/view-context.js';
import { toJsonOutput } from '../xrpc.js';
import { searchPosts } from './post-search.js';

const SAMPLE_ACTOR_COUNT = 3;

// The SDK exports no schemas for the app.bsky.unspecced namespace.
const getTrends = l.query(
  'app.bsky.unspecced.getTrends',
  l.params({ limit: l.optional(l.withDefault(l.integer({ minimum: 1, maximum: 25 }), 10)) }),
  l.jsonPayload({
    trends: l.array(
      l.object({
        topic: l.string(),
        displayName: l.string(),
        link: l.string(),
        startedAt: l.string({ format: 'datetime' }),
        postCount: l.integer(),
        actors: l.array(app.bsky.actor.defs.profileViewBasic),
      }),
    ),
  }),
);

export function registerTrendMethods(server: Server, state: NetworkState): void {
  server.add(getTrends, ({ req, params }) => {
    const context = getViewContext(state, req);
    const trends = state.trends.slice(0, params.limit).map((trend) => {
      const posts = searchPosts(state, trend.topic);
      const authorDids = [...new Set(posts.map(({ did }) => did))].slice(0, SAMPLE_ACTOR_COUNT);
      return {
        ...trend,
        startedAt: posts[0]?.indexedAt ?? currentDatetimeString(),
        postCount: posts.length,
        actors: authorDids.map((did) => buildProfileViewBasic(context, did)),
      };
    });
    return toJsonOutput({ trends });
  });
}
