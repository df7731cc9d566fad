import { chat } from '@bsky/sdk/lexicons';

import { readNonEmptyPage } from '../../../network/paging.js';
import type { AccountContext } from '../../../shared/context.js';
import { loadModerationContext } from '../../moderation/moderation-context.js';
import { buildChatContext } from '../chat-actor.mapper.js';
import { callChatService } from '../chat-client.js';
import { requestChatPoll } from '../live/request-chat-poll.js';
import { mapChatItem, mapMessage } from './message.mapper.js';
import type {
  ChatItem,
  ChatItemPage,
  ChatMessage,
  MessageReference,
  ReactionRequest,
} from './message.validation.js';
import { SentMessageModel } from './sent-message.model.js';

const { convo } = chat.bsky;

const PAGE_SIZE = 50;

export function selectOwnMessages({ did }: AccountContext, items: ChatItem[]): ChatMessage[] {
  return items
    .filter((item) => item.type === 'message')
    .filter(({ senderDid }) => senderDid === did);
}

/** Sets `clientId` on each of `items` that the account sent through this server. */
export async function assignClientIds(account: AccountContext, items: ChatItem[]): Promise<void> {
  const messages = selectOwnMessages(account, items);
  if (messages.length === 0) return;

  const rows = await SentMessageModel.findAll({
    where: { accountDid: account.did, messageId: messages.map(({ id }) => id) },
  });
  const clientIdsByMessageId = new Map(rows.map((row) => [row.messageId, row.clientId]));
  for (const message of messages) message.clientId = clientIdsByMessageId.get(message.id);
}

/** Pages from the newest message to the oldest. */
export async function listMessages(
  account: AccountContext,
  convoId: string,
  startCursor?: string,
): Promise<ChatItemPage> {
  const moderation = await loadModerationContext(account);
  const page = await readNonEmptyPage(startCursor, async (cursor) => {
    const response = await callChatService(account, convo.getMessages, {
      params: { convoId, cursor, limit: PAGE_SIZE },
    });
    const context = buildChatContext(moderation, response.relatedProfiles);
    const items = response.messages.flatMap((view) => mapChatItem(view, context) ?? []);
    return { items, cursor: response.cursor };
  });
  await assignClientIds(account, page.items);
  return page;
}

export async function setReaction(
  account: AccountContext,
  body: ReactionRequest,
  isActive: boolean,
): Promise<ChatMessage> {
  const moderation = await loadModerationContext(account);
  const { message } = isActive
    ? await callChatService(account, convo.addReaction, { body })
    : await callChatService(account, convo.removeReaction, { body });
  requestChatPoll(account);
  return mapMessage(message, buildChatContext(moderation));
}

export async function deleteMessage(
  account: AccountContext,
  body: MessageReference,
): Promise<void> {
  await callChatService(account, convo.deleteMessageForSelf, { body });
  requestChatPoll(account);
}
