import type { DidString } from '@atproto/lex';
import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { chat } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { requireViewContext } from '../views/view-context.js';
import { toJsonOutput } from '../xrpc.js';
import { assertCapacity, requireOwner } from './chat-access.js';
import { buildConvoView } from './convo-views.js';
import { joinGroup, logJoinRequest } from './group-writes.js';
import { buildMemberView } from './member-views.js';
import type { GroupConvo, StoredConvo } from './stored-convo.js';

function assertJoinRequest(
  convo: StoredConvo | undefined,
  did: DidString,
): asserts convo is GroupConvo {
  if (!convo?.group?.joinRequestTimesByDid.has(did)) {
    throw new InvalidRequestError(`${did} has no join request`, 'InvalidJoinRequest');
  }
}

export function registerJoinRequestMethods(server: Server, state: NetworkState): void {
  server.add(chat.bsky.group.listJoinRequests, ({ req, params }) => {
    const context = requireOwner(state, req, params);
    const { convo } = context;
    const requests = [...convo.group.joinRequestTimesByDid].map(([did, requestedAt]) => ({
      convoId: convo.id,
      requestedBy: buildMemberView(context, convo, did),
      requestedAt,
    }));
    return toJsonOutput({ requests });
  });

  server.add(chat.bsky.group.approveJoinRequest, ({ req, input }) => {
    const context = requireOwner(state, req, input.body);
    assertJoinRequest(context.convo, input.body.member);
    assertCapacity(context.convo, 1);
    joinGroup(state.chat, context.convo, input.body.member);
    return toJsonOutput({ convo: buildConvoView(context) });
  });

  server.add(chat.bsky.group.rejectJoinRequest, ({ req, input }) => {
    const { convo } = requireOwner(state, req, input.body);
    convo.group.joinRequestTimesByDid.delete(input.body.member);
    logJoinRequest(state.chat, convo, 'logRejectJoinRequest', input.body.member);
    return toJsonOutput({});
  });

  server.add(chat.bsky.group.withdrawJoinRequest, ({ req, input }) => {
    const { did } = requireViewContext(state, req).viewer;
    const convo = state.chat.findConvo(input.body.convoId);
    assertJoinRequest(convo, did);
    convo.group.joinRequestTimesByDid.delete(did);
    logJoinRequest(state.chat, convo, 'logWithdrawIncomingJoinRequest', did);
    return toJsonOutput({});
  });
}
