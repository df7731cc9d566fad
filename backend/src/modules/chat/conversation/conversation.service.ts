import type { DidString } from '@atproto/lex';
import { chat } from '@bsky/sdk/lexicons';

import type { AccountContext } from '../../../shared/context.js';
import { hasErrorCode } from '../../../shared/errors/to-http-error.js';
import { loadModerationContext } from '../../moderation/moderation-context.js';
import { callChatService } from '../chat-client.js';
import { requestChatPoll } from '../live/request-chat-poll.js';
import { mapConversation } from './conversation.mapper.js';
import type {
  Conversation,
  ConversationPage,
  ConversationQuery,
} from './conversation.validation.js';

const { convo } = chat.bsky;

const PAGE_SIZE = 50;

type ConvoRequest = () => Promise<{ convo: chat.bsky.convo.defs.ConvoView }>;

async function readConversation(
  account: AccountContext,
  send: ConvoRequest,
): Promise<Conversation> {
  const moderation = await loadModerationContext(account);
  return mapConversation((await send()).convo, moderation);
}

/** Runs a procedure that answers with the changed conversation. */
export async function writeConversation(
  account: AccountContext,
  send: ConvoRequest,
): Promise<Conversation> {
  const conversation = await readConversation(account, send);
  requestChatPoll(account);
  return conversation;
}

export async function listConversations(
  account: AccountContext,
  query: ConversationQuery,
): Promise<ConversationPage> {
  const moderation = await loadModerationContext(account);
  const { convos, cursor } = await callChatService(account, convo.listConvos, {
    params: { ...query, limit: PAGE_SIZE },
  });
  return { items: convos.map((view) => mapConversation(view, moderation)), cursor };
}

export function getConversation(account: AccountContext, convoId: string): Promise<Conversation> {
  return readConversation(account, () =>
    callChatService(account, convo.getConvo, { params: { convoId } }),
  );
}

export function openDirectChat(account: AccountContext, did: DidString): Promise<Conversation> {
  return readConversation(account, () =>
    callChatService(account, convo.getConvoForMembers, { params: { members: [did] } }),
  );
}

export function markRead(account: AccountContext, convoId: string): Promise<Conversation> {
  return writeConversation(account, () =>
    callChatService(account, convo.updateRead, { body: { convoId } }),
  );
}

export function muteConversation(account: AccountContext, convoId: string): Promise<Conversation> {
  return writeConversation(account, () =>
    callChatService(account, convo.muteConvo, { body: { convoId } }),
  );
}

export function unmuteConversation(
  account: AccountContext,
  convoId: string,
): Promise<Conversation> {
  return writeConversation(account, () =>
    callChatService(account, convo.unmuteConvo, { body: { convoId } }),
  );
}

export async function acceptRequest(
  account: AccountContext,
  convoId: string,
): Promise<Conversation> {
  await callChatService(account, convo.acceptConvo, { body: { convoId } });
  requestChatPoll(account);
  return getConversation(account, convoId);
}

/** The network lets the owner of a group leave only after locking it. */
export async function leaveConversation(account: AccountContext, convoId: string): Promise<void> {
  const body = { convoId };
  try {
    await callChatService(account, convo.leaveConvo, { body });
  } catch (error) {
    if (hasErrorCode(error, 'CONVERSATION_NOT_FOUND')) return;
    if (!hasErrorCode(error, 'OWNER_CANNOT_LEAVE')) throw error;
    await callChatService(account, convo.lockConvo, { body });
    await callChatService(account, convo.leaveConvo, { body });
  }
  requestChatPoll(account);
}
