import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { app } from '@bsky/sdk/lexicons';

import { authenticateRequest } from '../auth/authenticate.js';
import type { NetworkState } from '../state/network-state.js';
import { getPageByOffset, getPageNewestFirst } from '../state/paging.js';
import { buildProfileView } from '../views/profile-views.js';
import { isMuted } from '../views/relationships.js';
import { requireViewContext, type ViewContext } from '../views/view-context.js';
import { toJsonOutput } from '../xrpc.js';

function buildActiveProfileViews(
  context: ViewContext,
  dids: string[],
): app.bsky.actor.defs.ProfileView[] {
  return dids
    .filter((did) => context.state.accounts.findActive(did))
    .map((did) => buildProfileView(context, did));
}

export function registerModerationMethods(server: Server, state: NetworkState): void {
  server.add(app.bsky.graph.muteActor, ({ req, input }) => {
    const { account } = authenticateRequest(state, req);
    const { actor, onlyReposts, onlyQuoteposts } = input.body;
    const { did } = state.accounts.get(actor, 'Actor not found');
    if (did === account.did) throw new InvalidRequestError('Cannot mute oneself');
    account.mutesByDid.set(did, { onlyReposts, onlyQuoteposts });
  });

  server.add(app.bsky.graph.unmuteActor, ({ req, input }) => {
    const { account } = authenticateRequest(state, req);
    account.mutesByDid.delete(state.accounts.get(input.body.actor, 'Actor not found').did);
  });

  server.add(app.bsky.graph.muteThread, ({ req, input }) => {
    authenticateRequest(state, req).account.mutedThreadUris.add(input.body.root);
  });

  server.add(app.bsky.graph.unmuteThread, ({ req, input }) => {
    authenticateRequest(state, req).account.mutedThreadUris.delete(input.body.root);
  });

  server.add(app.bsky.graph.getMutes, ({ req, params }) => {
    const context = requireViewContext(state, req);
    const mutedDids = [...context.viewer.mutesByDid.keys()].filter((did) => isMuted(context, did));
    const { items, cursor } = getPageByOffset(mutedDids.reverse(), params);
    return toJsonOutput({ mutes: buildActiveProfileViews(context, items), cursor });
  });

  server.add(app.bsky.graph.getBlocks, ({ req, params }) => {
    const context = requireViewContext(state, req);
    const blocks = state.records.listByAuthor('app.bsky.graph.block', context.viewer.did);
    const { items, cursor } = getPageNewestFirst(blocks, params);
    const blockedDids = items.map(({ value }) => value.subject);
    return toJsonOutput({ blocks: buildActiveProfileViews(context, blockedDids), cursor });
  });
}
