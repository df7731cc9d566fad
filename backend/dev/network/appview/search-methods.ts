import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { app } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { getPageByOffset, getPageNewestFirst } from '../state/paging.js';
import type { PostRecord } from '../state/stored-record.js';
import { countEngagement } from '../views/engagement.js';
import { buildVisiblePostViews } from '../views/post-views.js';
import { buildProfileView, buildProfileViewBasic, findProfile } from '../views/profile-views.js';
import { isBlocked } from '../views/relationships.js';
import { getViewContext, type ViewContext } from '../views/view-context.js';
import { toJsonOutput } from '../xrpc.js';
import { searchPosts } from './post-search.js';

/** Lists the accounts whose handle, or a word of whose display name, starts with `query`. */
function searchActorDids(context: ViewContext, query = ''): string[] {
  const prefix = query.trim().toLowerCase().replace(/^@/, '');
  if (!prefix) return [];
  return context.state.accounts
    .listActive()
    .filter((account) => {
      const displayName = findProfile(context.state, account)?.value.displayName ?? '';
      return ` ${account.handle} ${displayName.toLowerCase()}`.includes(` ${prefix}`);
    })
    .map(({ did }) => did)
    .filter((did) => !isBlocked(context, did));
}

function rankByLikeCount(state: NetworkState, posts: PostRecord[]): PostRecord[] {
  return posts
    .map((post) => ({ post, likeCount: countEngagement(state, post.uri).likeCount }))
    .sort((left, right) => left.likeCount - right.likeCount)
    .map(({ post }) => post)
    .reverse();
}

export function registerSearchMethods(server: Server, state: NetworkState): void {
  server.add(app.bsky.actor.searchActors, ({ req, params }) => {
    const context = getViewContext(state, req);
    const { items, cursor } = getPageByOffset(searchActorDids(context, params.q), params);
    return toJsonOutput({ actors: items.map((did) => buildProfileView(context, did)), cursor });
  });

  server.add(app.bsky.actor.searchActorsTypeahead, ({ req, params }) => {
    const context = getViewContext(state, req);
    const dids = searchActorDids(context, params.q).slice(0, params.limit);
    return toJsonOutput({ actors: dids.map((did) => buildProfileViewBasic(context, did)) });
  });

  server.add(app.bsky.feed.searchPosts, ({ req, params }) => {
    const context = getViewContext(state, req);
    if (!params.q.trim()) throw new InvalidRequestError('q must not be empty', 'BadQueryString');

    const terms = [params.q, ...(params.tag ?? []).map((tag) => `#${tag}`)];
    if (params.author) terms.push(`from:${params.author}`);
    const posts = searchPosts(state, terms.join(' '));
    const { items, cursor } =
      params.sort === 'top'
        ? getPageByOffset(rankByLikeCount(state, posts), params)
        : getPageNewestFirst(posts, params);
    return toJsonOutput({ posts: buildVisiblePostViews(context, items), cursor });
  });
}
