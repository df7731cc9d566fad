import { chat } from '@bsky/sdk/lexicons';

import { describeSubject, isolateText } from '../chat-actor.mapper.js';
import type { ChatContext } from '../chat-actor.mapper.js';

const { defs } = chat.bsky.convo;

type NoticeData = chat.bsky.convo.defs.SystemMessageView['data'];

const FIXED_TEXTS_BY_TYPE = new Map<string, string>([
  [defs.systemMessageDataLockConvo.$type, 'The group was locked'],
  [defs.systemMessageDataUnlockConvo.$type, 'The group was unlocked'],
  [defs.systemMessageDataLockConvoPermanently.$type, 'The group was closed'],
  [defs.systemMessageDataCreateJoinLink.$type, 'An invite link was created'],
  [defs.systemMessageDataEditJoinLink.$type, 'The invite link was changed'],
  [defs.systemMessageDataEnableJoinLink.$type, 'The invite link was turned on'],
  [defs.systemMessageDataDisableJoinLink.$type, 'The invite link was turned off'],
]);

function describeObject(did: string, context: ChatContext): string {
  return did === context.moderation.viewerDid ? 'you' : describeSubject(did, context);
}

/** The network sends a group's notices as data, without text. */
export function describeNotice(data: NoticeData, context: ChatContext): string {
  if (defs.systemMessageDataAddMember.isTypeOf(data)) {
    const member = describeObject(data.member.did, context);
    return `${describeSubject(data.addedBy.did, context)} added ${member}`;
  }
  if (defs.systemMessageDataRemoveMember.isTypeOf(data)) {
    const member = describeObject(data.member.did, context);
    return `${describeSubject(data.removedBy.did, context)} removed ${member}`;
  }
  if (defs.systemMessageDataMemberJoin.isTypeOf(data)) {
    return `${describeSubject(data.member.did, context)} joined with an invite link`;
  }
  if (defs.systemMessageDataMemberLeave.isTypeOf(data)) {
    return `${describeSubject(data.member.did, context)} left the group`;
  }
  if (defs.systemMessageDataEditGroup.isTypeOf(data) && data.newName) {
    return `The group was renamed “${isolateText(data.newName)}”`;
  }
  return FIXED_TEXTS_BY_TYPE.get(data.$type) ?? 'The group was updated';
}
