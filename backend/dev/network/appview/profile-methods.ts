import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { app } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { getPageNewestFirst } from '../state/paging.js';
import {
  buildProfileView,
  buildProfileViewDetailed,
  buildVisibleProfileViews,
} from '../views/profile-views.js';
import { getViewContext } from '../views/view-context.js';
import { toJsonOutput } from '../xrpc.js';

export function registerProfileMethods(server: Server, state: NetworkState): void {
  server.add(app.bsky.actor.getProfile, ({ req, params }) => {
    const context = getViewContext(state, req);
    const account = state.accounts.get(params.actor, 'Profile not found');
    if (account.status === 'takendown')
      throw new InvalidRequestError('Account has been suspended', 'AccountTakedown');
    if (account.status === 'deactivated')
      throw new InvalidRequestError('Account is deactivated', 'AccountDeactivated');
    return toJsonOutput(buildProfileViewDetailed(context, account));
  });

  server.add(app.bsky.actor.getProfiles, ({ req, params }) => {
    const context = getViewContext(state, req);
    const profiles = params.actors
      .flatMap((actor) => state.accounts.findActive(actor) ?? [])
      .map((account) => buildProfileViewDetailed(context, account));
    return toJsonOutput({ profiles });
  });

  server.add(app.bsky.graph.getFollows, ({ req, params }) => {
    const context = getViewContext(state, req);
    const { did } = state.accounts.get(params.actor, `Actor not found: ${params.actor}`);
    const { items, cursor } = getPageNewestFirst(
      state.records.listByAuthor('app.bsky.graph.follow', did),
      params,
    );
    const followedDids = items.map((follow) => follow.value.subject);
    const follows = buildVisibleProfileViews(context, followedDids);
    return toJsonOutput({ subject: buildProfileView(context, did), follows, cursor });
  });

  server.add(app.bsky.graph.getFollowers, ({ req, params }) => {
    const context = getViewContext(state, req);
    const { did } = state.accounts.get(params.actor, `Actor not found: ${params.actor}`);
    const { items, cursor } = getPageNewestFirst(
      state.records.listBySubject('app.bsky.graph.follow', did),
      params,
    );
    const followerDids = items.map((follow) => follow.did);
    const followers = buildVisibleProfileViews(context, followerDids);
    return toJsonOutput({ subject: buildProfileView(context, did), followers, cursor });
  });
}
