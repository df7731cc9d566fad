import type { DidString } from '@atproto/lex';
import { InvalidRequestError } from '@atproto/xrpc-server';
import type { Request } from 'express';

import type { NetworkState } from '../state/network-state.js';
import { buildActorViewerState, isFollowing } from '../views/relationships.js';
import { requireViewContext, type ViewContext } from '../views/view-context.js';
import { findChatDeclaration } from './chat-declaration.js';
import { isGroup, type GroupConvo, type Membership, type StoredConvo } from './stored-convo.js';

/** One convo as one of its members sees it. */
export interface ConvoContext<Convo = StoredConvo> extends Required<ViewContext> {
  convo: Convo;
  membership: Membership;
}

export function getConvoContext(
  context: Required<ViewContext>,
  convo: StoredConvo | undefined,
): ConvoContext {
  const membership = convo?.membershipsByDid.get(context.viewer.did);
  if (!convo || !membership) throw new InvalidRequestError('Convo not found', 'InvalidConvo');
  return { ...context, convo, membership };
}

export function requireMember(
  state: NetworkState,
  request: Request,
  { convoId }: { convoId: string },
): ConvoContext {
  return getConvoContext(requireViewContext(state, request), state.chat.findConvo(convoId));
}

export function requireOwner(
  state: NetworkState,
  request: Request,
  input: { convoId: string },
): ConvoContext<GroupConvo> {
  const { convo, ...context } = requireMember(state, request, input);
  if (!isGroup(convo) || convo.group.ownerDid !== context.viewer.did) {
    throw new InvalidRequestError("The viewer is not the group's owner", 'InsufficientRole');
  }
  return { ...context, convo };
}

export function assertUnlocked({ group }: StoredConvo): void {
  if (group?.isLocked) throw new InvalidRequestError('The convo is locked', 'ConvoLocked');
}

export function assertCapacity({ group, membershipsByDid }: GroupConvo, addedCount: number): void {
  if (membershipsByDid.size + addedCount > group.memberLimit) {
    throw new InvalidRequestError(`memberLimit is ${group.memberLimit}`, 'MemberLimitReached');
  }
}

/** Applies blocks and the recipient's chat declaration, which defaults to `following`. */
export function assertCanContact(
  context: Required<ViewContext>,
  did: DidString,
  kind: 'direct' | 'group',
): void {
  const { state, viewer } = context;
  const recipient = state.accounts.find(did);
  if (!recipient) throw new InvalidRequestError(`Unknown recipient ${did}`, 'RecipientNotFound');
  if (recipient.status) throw new InvalidRequestError(`${did} is inactive`, 'AccountSuspended');

  const { blocking, blockedBy } = buildActorViewerState(context, did) ?? {};
  if (blockedBy) throw new InvalidRequestError(`${did} blocks the viewer`, 'BlockedActor');
  if (blocking) throw new InvalidRequestError(`The viewer blocks ${did}`, 'BlockedSubject');

  const { allowIncoming = 'following', allowGroupInvites = allowIncoming } =
    findChatDeclaration(state, did) ?? {};
  const audience = kind === 'group' ? allowGroupInvites : allowIncoming;
  if (audience === 'none') {
    const errorName = kind === 'group' ? 'UserForbidsGroups' : 'MessagesDisabled';
    throw new InvalidRequestError(`${did} accepts no ${kind} convos`, errorName);
  }
  if (audience === 'following' && !isFollowing(state, did, viewer.did)) {
    throw new InvalidRequestError(`${did} does not follow the viewer`, 'NotFollowedBySender');
  }
}
