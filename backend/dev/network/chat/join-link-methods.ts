import { randomBytes } from 'node:crypto';

import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { chat } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { isFollowing } from '../views/relationships.js';
import { requireViewContext, type ViewContext } from '../views/view-context.js';
import { toJsonOutput } from '../xrpc.js';
import { assertCapacity, assertUnlocked, getConvoContext, requireOwner } from './chat-access.js';
import { buildConvoView } from './convo-views.js';
import { addNotice } from './convo-writes.js';
import { addJoinRequest, createJoinLink, joinGroup } from './group-writes.js';
import { buildJoinLinkPreview } from './join-link-views.js';
import { registerJoinRequestMethods } from './join-request-methods.js';
import type { GroupConvo } from './stored-convo.js';

const { defs } = chat.bsky.convo;

const CODE_BYTE_COUNT = 4;

function getJoinLink({ group }: GroupConvo): chat.bsky.group.defs.JoinLinkView {
  if (!group.joinLink) throw new InvalidRequestError('The group has no join link', 'NoJoinLink');
  return group.joinLink;
}

function findConvoView(
  context: Required<ViewContext>,
  convo: GroupConvo | undefined,
): chat.bsky.convo.defs.ConvoView | undefined {
  if (!convo?.membershipsByDid.has(context.viewer.did)) return undefined;
  return buildConvoView(getConvoContext(context, convo));
}

function requestJoin({ state, viewer: { did } }: Required<ViewContext>, convo: GroupConvo): void {
  const { ownerDid, removedDids } = convo.group;
  const { enabledStatus, joinRule, requireApproval } = getJoinLink(convo);
  if (enabledStatus === 'disabled') {
    throw new InvalidRequestError('The join link is disabled', 'LinkDisabled');
  }
  assertUnlocked(convo);
  assertCapacity(convo, 1);
  if (removedDids.has(did)) throw new InvalidRequestError(`${did} was removed`, 'UserKicked');
  if (joinRule === 'followedByOwner' && !isFollowing(state, ownerDid, did)) {
    throw new InvalidRequestError(`The owner does not follow ${did}`, 'FollowRequired');
  }

  if (requireApproval) addJoinRequest(state.chat, convo, did);
  else joinGroup(state.chat, convo, did);
}

function registerOwnerMethods(server: Server, state: NetworkState): void {
  server.add(chat.bsky.group.createJoinLink, ({ req, input }) => {
    const { convo } = requireOwner(state, req, input.body);
    if (convo.group.joinLink?.enabledStatus === 'enabled') {
      throw new InvalidRequestError('A join link is enabled', 'EnabledJoinLinkAlreadyExists');
    }
    const { joinRule, requireApproval = false } = input.body;
    const code = randomBytes(CODE_BYTE_COUNT).toString('hex');
    const joinLink = createJoinLink(state.chat, convo, { code, joinRule, requireApproval });
    return toJsonOutput({ joinLink });
  });

  server.add(chat.bsky.group.disableJoinLink, ({ req, input }) => {
    const { convo } = requireOwner(state, req, input.body);
    const joinLink = getJoinLink(convo);
    joinLink.enabledStatus = 'disabled';
    const data = defs.systemMessageDataDisableJoinLink.build({});
    addNotice(state.chat, convo, 'logDisableJoinLink', data);
    return toJsonOutput({ joinLink });
  });
}

export function registerJoinLinkMethods(server: Server, state: NetworkState): void {
  registerOwnerMethods(server, state);
  registerJoinRequestMethods(server, state);

  server.add(chat.bsky.group.getJoinLinkPreviews, ({ req, params }) => {
    const context = requireViewContext(state, req);
    const joinLinkPreviews = params.codes.map((code) =>
      buildJoinLinkPreview(context, code, findConvoView(context, state.chat.findGroupByCode(code))),
    );
    return toJsonOutput({ joinLinkPreviews });
  });

  server.add(chat.bsky.group.requestJoin, ({ req, input }) => {
    const context = requireViewContext(state, req);
    const convo = state.chat.findGroupByCode(input.body.code);
    if (!convo) throw new InvalidRequestError('No join link has this code', 'InvalidCode');
    if (!convo.membershipsByDid.has(context.viewer.did)) requestJoin(context, convo);

    const convoView = findConvoView(context, convo);
    return toJsonOutput({ status: convoView ? 'joined' : 'pending', convo: convoView });
  });
}
