import type { DidString } from '@atproto/lex';
import { chat } from '@bsky/sdk/lexicons';

import type { AccountContext } from '../../../shared/context.js';
import { loadModerationContext } from '../../moderation/moderation-context.js';
import { isGroupOwner, mapChatActor } from '../chat-actor.mapper.js';
import { callChatService } from '../chat-client.js';
import { getConversation, writeConversation } from '../conversation/conversation.service.js';
import type { Conversation } from '../conversation/conversation.validation.js';
import { requestChatPoll } from '../live/request-chat-poll.js';
import type { JoinRequestPage, MemberPage, NewGroup } from './group.validation.js';

const { group } = chat.bsky;

const MEMBER_PAGE_SIZE = 100;

export function createGroup(
  account: AccountContext,
  { name, memberDids }: NewGroup,
): Promise<Conversation> {
  return writeConversation(account, () =>
    callChatService(account, group.createGroup, { body: { name, members: memberDids } }),
  );
}

export function renameGroup(
  account: AccountContext,
  convoId: string,
  name: string,
): Promise<Conversation> {
  return writeConversation(account, () =>
    callChatService(account, group.editGroup, { body: { convoId, name } }),
  );
}

/** Includes blocked members, who can read the group and whom its owner may want to remove. */
export async function listMembers(
  account: AccountContext,
  convoId: string,
  cursor?: string,
): Promise<MemberPage> {
  const moderation = await loadModerationContext(account);
  const response = await callChatService(account, chat.bsky.convo.getConvoMembers, {
    params: { convoId, cursor, limit: MEMBER_PAGE_SIZE },
  });
  const items = response.members.map((view) => ({
    ...mapChatActor(view, moderation),
    isOwner: isGroupOwner(view),
  }));
  return { items, cursor: response.cursor };
}

export function addMembers(
  account: AccountContext,
  convoId: string,
  members: DidString[],
): Promise<Conversation> {
  return writeConversation(account, () =>
    callChatService(account, group.addMembers, { body: { convoId, members } }),
  );
}

export function removeMember(
  account: AccountContext,
  convoId: string,
  did: DidString,
): Promise<Conversation> {
  return writeConversation(account, () =>
    callChatService(account, group.removeMembers, { body: { convoId, members: [did] } }),
  );
}

export async function createInviteLink(
  account: AccountContext,
  convoId: string,
): Promise<Conversation> {
  await callChatService(account, group.createJoinLink, {
    body: { convoId, joinRule: 'anyone', requireApproval: false },
  });
  requestChatPoll(account);
  return getConversation(account, convoId);
}

export async function disableInviteLink(
  account: AccountContext,
  convoId: string,
): Promise<Conversation> {
  await callChatService(account, group.disableJoinLink, { body: { convoId } });
  requestChatPoll(account);
  return getConversation(account, convoId);
}

export async function listJoinRequests(
  account: AccountContext,
  convoId: string,
  cursor?: string,
): Promise<JoinRequestPage> {
  const moderation = await loadModerationContext(account);
  const response = await callChatService(account, group.listJoinRequests, {
    params: { convoId, cursor },
  });
  const items = response.requests.map(({ requestedBy }) => mapChatActor(requestedBy, moderation));
  return { items, cursor: response.cursor };
}

export function approveJoinRequest(
  account: AccountContext,
  convoId: string,
  member: DidString,
): Promise<Conversation> {
  return writeConversation(account, () =>
    callChatService(account, group.approveJoinRequest, { body: { convoId, member } }),
  );
}

export async function rejectJoinRequest(
  account: AccountContext,
  convoId: string,
  member: DidString,
): Promise<Conversation> {
  await callChatService(account, group.rejectJoinRequest, { body: { convoId, member } });
  requestChatPoll(account);
  return getConversation(account, convoId);
}
