// These functions check no permission, so that the seed can use them too.
import type { DidString } from '@atproto/lex';
import { chat } from '@bsky/sdk/lexicons';

import type { ChatStore } from './chat-store.js';
import { addNotice } from './convo-writes.js';
import type { GroupConvo, JoinRequestLogType, StoredGroup } from './stored-convo.js';

const { defs } = chat.bsky.convo;

type JoinLink = chat.bsky.group.defs.JoinLinkView;

const MEMBER_LIMIT = 100;

/** Every member but the owner starts with a request to accept. */
export function createGroup(
  store: ChatStore,
  { name, ownerDid }: Pick<StoredGroup, 'name' | 'ownerDid'>,
  memberDids: DidString[],
): GroupConvo {
  const group: StoredGroup = {
    name,
    ownerDid,
    createdAt: store.getTime(),
    memberLimit: MEMBER_LIMIT,
    isLocked: false,
    joinRequestTimesByDid: new Map(),
    removedDids: new Set(),
  };
  const convo = Object.assign(store.createConvo(), { group });
  store.addMembership(convo, ownerDid, 'accepted');
  for (const did of memberDids) store.addMembership(convo, did, 'request');
  return convo;
}

export function addMember(store: ChatStore, convo: GroupConvo, did: DidString): void {
  store.addMembership(convo, did, 'request');
  const data = defs.systemMessageDataAddMember.build({
    member: { did },
    role: 'standard',
    addedBy: { did: convo.group.ownerDid },
  });
  addNotice(store, convo, 'logAddMember', data);
}

export function logJoinRequest(
  store: ChatStore,
  convo: GroupConvo,
  type: JoinRequestLogType,
  memberDid: DidString,
): void {
  store.addLog(convo, { type, memberDid }, [convo.group.ownerDid]);
}

export function addJoinRequest(store: ChatStore, convo: GroupConvo, did: DidString): void {
  convo.group.joinRequestTimesByDid.set(did, store.getTime());
  logJoinRequest(store, convo, 'logIncomingJoinRequest', did);
}

export function joinGroup(store: ChatStore, convo: GroupConvo, did: DidString): void {
  convo.group.joinRequestTimesByDid.delete(did);
  store.addMembership(convo, did, 'accepted');
  const data = defs.systemMessageDataMemberJoin.build({ member: { did }, role: 'standard' });
  addNotice(store, convo, 'logMemberJoin', data);
}

function deleteMembership(store: ChatStore, convo: GroupConvo, did: DidString): void {
  convo.membershipsByDid.delete(did);
  store.addLog(convo, { type: 'logLeaveConvo' }, [did]);
}

export function leaveGroup(store: ChatStore, convo: GroupConvo, did: DidString): void {
  deleteMembership(store, convo, did);
  const data = defs.systemMessageDataMemberLeave.build({ member: { did } });
  addNotice(store, convo, 'logMemberLeave', data);
}

export function removeMember(store: ChatStore, convo: GroupConvo, did: DidString): void {
  deleteMembership(store, convo, did);
  convo.group.removedDids.add(did);
  const data = defs.systemMessageDataRemoveMember.build({
    member: { did },
    removedBy: { did: convo.group.ownerDid },
  });
  addNotice(store, convo, 'logRemoveMember', data);
}

export function lockGroup(store: ChatStore, convo: GroupConvo): void {
  convo.group.isLocked = true;
  const data = defs.systemMessageDataLockConvo.build({ lockedBy: { did: convo.group.ownerDid } });
  addNotice(store, convo, 'logLockConvo', data);
}

export function createJoinLink(
  store: ChatStore,
  convo: GroupConvo,
  settings: Pick<JoinLink, 'code' | 'joinRule' | 'requireApproval'>,
): JoinLink {
  const joinLink: JoinLink = { ...settings, createdAt: store.getTime(), enabledStatus: 'enabled' };
  convo.group.joinLink = joinLink;
  addNotice(store, convo, 'logCreateJoinLink', defs.systemMessageDataCreateJoinLink.build({}));
  return joinLink;
}
