import type { DidString } from '@atproto/lex';
import type { Server } from '@atproto/xrpc-server';
import { chat } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { requireViewContext, type ViewContext } from '../views/view-context.js';
import { toJsonOutput } from '../xrpc.js';
import {
  assertCanContact,
  assertCapacity,
  assertUnlocked,
  getConvoContext,
  requireOwner,
} from './chat-access.js';
import { buildConvoView } from './convo-views.js';
import { addNotice } from './convo-writes.js';
import { addMember, createGroup, lockGroup, removeMember } from './group-writes.js';

/** Returns each of `dids` that is not in `memberDids`. Throws if one of them refuses the invitation. */
function selectInvitees(
  context: Required<ViewContext>,
  dids: DidString[],
  memberDids: DidString[],
): DidString[] {
  const inviteeDids = [...new Set(dids)].filter((did) => !memberDids.includes(did));
  for (const did of inviteeDids) assertCanContact(context, did, 'group');
  return inviteeDids;
}

export function registerGroupMethods(server: Server, state: NetworkState): void {
  server.add(chat.bsky.group.createGroup, ({ req, input }) => {
    const context = requireViewContext(state, req);
    const ownerDid = context.viewer.did;
    const dids = selectInvitees(context, input.body.members, [ownerDid]);
    const convo = createGroup(state.chat, { name: input.body.name, ownerDid }, dids);
    return toJsonOutput({ convo: buildConvoView(getConvoContext(context, convo)) });
  });

  server.add(chat.bsky.group.editGroup, ({ req, input }) => {
    const context = requireOwner(state, req, input.body);
    const { convo } = context;
    assertUnlocked(convo);
    const data = chat.bsky.convo.defs.systemMessageDataEditGroup.build({
      oldName: convo.group.name,
      newName: input.body.name,
    });
    convo.group.name = input.body.name;
    addNotice(state.chat, convo, 'logEditGroup', data);
    return toJsonOutput({ convo: buildConvoView(context) });
  });

  server.add(chat.bsky.group.addMembers, ({ req, input }) => {
    const context = requireOwner(state, req, input.body);
    const { convo } = context;
    assertUnlocked(convo);
    const dids = selectInvitees(context, input.body.members, [...convo.membershipsByDid.keys()]);
    assertCapacity(convo, dids.length);
    for (const did of dids) addMember(state.chat, convo, did);
    return toJsonOutput({ convo: buildConvoView(context) });
  });

  server.add(chat.bsky.group.removeMembers, ({ req, input }) => {
    const context = requireOwner(state, req, input.body);
    const { convo } = context;
    for (const did of input.body.members) {
      const isRemovable = convo.membershipsByDid.has(did) && did !== convo.group.ownerDid;
      if (isRemovable) removeMember(state.chat, convo, did);
    }
    return toJsonOutput({ convo: buildConvoView(context) });
  });

  server.add(chat.bsky.convo.lockConvo, ({ req, input }) => {
    const context = requireOwner(state, req, input.body);
    assertUnlocked(context.convo);
    lockGroup(state.chat, context.convo);
    return toJsonOutput({ convo: buildConvoView(context) });
  });
}
