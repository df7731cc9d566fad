import type { DidString } from '@atproto/lex';
import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { chat } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { getPageByOffset } from '../state/paging.js';
import { isFollowing } from '../views/relationships.js';
import { requireViewContext, type ViewContext } from '../views/view-context.js';
import { toJsonOutput } from '../xrpc.js';
import {
  assertCanContact,
  getConvoContext,
  requireMember,
  type ConvoContext,
} from './chat-access.js';
import { buildConvoView } from './convo-views.js';
import { createDirectConvo, markRead } from './convo-writes.js';
import { leaveGroup } from './group-writes.js';
import { buildMemberView } from './member-views.js';
import { isGroup, type StoredConvo } from './stored-convo.js';

/** Undefined for a direct convo without messages, which no list includes. */
function getActivityTime(convo: StoredConvo): string | undefined {
  return convo.history.at(-1)?.sentAt ?? convo.group?.createdAt;
}

function listActiveConvos(context: Required<ViewContext>): ConvoContext[] {
  return context.state.chat
    .listConvos(context.viewer.did)
    .map((convo) => ({ ...getConvoContext(context, convo), time: getActivityTime(convo) ?? '' }))
    .filter(({ time, membership }) => time && membership.status !== 'left')
    .sort((first, second) => second.time.localeCompare(first.time));
}

function findOrCreateDirectConvo(context: Required<ViewContext>, did: DidString): StoredConvo {
  const { state, viewer } = context;
  const existingConvo = state.chat
    .listConvos(viewer.did)
    .find((convo) => !convo.group && convo.membershipsByDid.has(did));
  if (existingConvo) return existingConvo;

  assertCanContact(context, did, 'direct');
  const status = isFollowing(state, did, viewer.did) ? 'accepted' : 'request';
  return createDirectConvo(state.chat, viewer.did, { did, status });
}

function setMuted({ state, convo, membership }: ConvoContext, isMuted: boolean): void {
  membership.isMuted = isMuted;
  state.chat.addLog(convo, { type: isMuted ? 'logMuteConvo' : 'logUnmuteConvo' }, [membership.did]);
}

function leaveConvo({ state, convo, membership }: ConvoContext): void {
  if (membership.status === 'left') {
    throw new InvalidRequestError('The viewer has already left', 'AlreadyLeftConvo');
  }
  if (!isGroup(convo)) {
    membership.status = 'left';
    membership.joinedRev = state.chat.addLog(convo, { type: 'logLeaveConvo' }, [membership.did]);
    membership.readRev = membership.joinedRev;
    return;
  }
  if (convo.group.ownerDid === membership.did && !convo.group.isLocked) {
    throw new InvalidRequestError('The owner must lock the group first', 'OwnerCannotLeave');
  }
  leaveGroup(state.chat, convo, membership.did);
}

export function registerConvoMethods(server: Server, state: NetworkState): void {
  server.add(chat.bsky.convo.listConvos, ({ req, params }) => {
    const contexts = listActiveConvos(requireViewContext(state, req)).filter(
      ({ membership }) => !params.status || membership.status === params.status,
    );
    const { items, cursor } = getPageByOffset(contexts, params);
    return toJsonOutput({ convos: items.map(buildConvoView), cursor });
  });

  server.add(chat.bsky.convo.getConvo, ({ req, params }) =>
    toJsonOutput({ convo: buildConvoView(requireMember(state, req, params)) }),
  );

  server.add(chat.bsky.convo.getConvoForMembers, ({ req, params }) => {
    const context = requireViewContext(state, req);
    const [did, ...otherDids] = params.members.filter((member) => member !== context.viewer.did);
    if (!did || otherDids.length > 0) {
      throw new InvalidRequestError('members must name exactly one other account');
    }
    const convo = findOrCreateDirectConvo(context, did);
    return toJsonOutput({ convo: buildConvoView(getConvoContext(context, convo)) });
  });

  server.add(chat.bsky.convo.getConvoMembers, ({ req, params }) => {
    const context = requireMember(state, req, params);
    const { items, cursor } = getPageByOffset([...context.convo.membershipsByDid.keys()], params);
    const members = items.map((did) => buildMemberView(context, context.convo, did));
    return toJsonOutput({ members, cursor });
  });

  server.add(chat.bsky.convo.acceptConvo, ({ req, input }) => {
    const { convo, membership } = requireMember(state, req, input.body);
    if (membership.status === 'accepted') return toJsonOutput({});
    membership.status = 'accepted';
    const rev = state.chat.addLog(convo, { type: 'logAcceptConvo' }, [membership.did]);
    return toJsonOutput({ rev });
  });

  server.add(chat.bsky.convo.leaveConvo, ({ req, input }) => {
    const context = requireMember(state, req, input.body);
    leaveConvo(context);
    return toJsonOutput({ convoId: context.convo.id, rev: context.convo.rev });
  });

  server.add(chat.bsky.convo.muteConvo, ({ req, input }) => {
    const context = requireMember(state, req, input.body);
    setMuted(context, true);
    return toJsonOutput({ convo: buildConvoView(context) });
  });

  server.add(chat.bsky.convo.unmuteConvo, ({ req, input }) => {
    const context = requireMember(state, req, input.body);
    setMuted(context, false);
    return toJsonOutput({ convo: buildConvoView(context) });
  });

  server.add(chat.bsky.convo.updateRead, ({ req, input }) => {
    const context = requireMember(state, req, input.body);
    markRead(state.chat, context.convo, context.membership);
    return toJsonOutput({ convo: buildConvoView(context) });
  });
}
