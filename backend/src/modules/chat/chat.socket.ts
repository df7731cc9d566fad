import type { ZodType } from 'zod';

import type { AppContext } from '../../shared/context.js';
import { addSocketHandler } from '../../socket/socket-events.js';
import {
  chatEventSchema,
  eventBatchSchema,
  openRequestSchema,
  syncRequestSchema,
} from './live/chat-event.validation.js';
import { syncChat } from './live/chat-poller.service.js';
import { setOpenConversation } from './live/open-conversations.js';
import { deleteMessage, setReaction } from './message/message.service.js';
import {
  messageReferenceSchema,
  reactionRequestSchema,
  sendRequestSchema,
  sendResultSchema,
} from './message/message.validation.js';
import { sendMessage } from './message/send-message.service.js';

export const chatSocketSchemas: Record<string, ZodType> = {
  MessageSendRequest: sendRequestSchema,
  MessageSendResult: sendResultSchema,
  MessageReference: messageReferenceSchema,
  ReactionRequest: reactionRequestSchema,
  ConversationOpenRequest: openRequestSchema,
  ChatSyncRequest: syncRequestSchema,
  ChatEventBatch: eventBatchSchema,
  ChatEvent: chatEventSchema,
};

export function addChatSocketHandlers(app: AppContext): void {
  addSocketHandler(app, 'message.send', sendRequestSchema, ({ account }, request) =>
    sendMessage(account, request),
  );
  addSocketHandler(app, 'message.delete', messageReferenceSchema, ({ account }, reference) =>
    deleteMessage(account, reference),
  );
  addSocketHandler(app, 'reaction.add', reactionRequestSchema, ({ account }, request) =>
    setReaction(account, request, true),
  );
  addSocketHandler(app, 'reaction.remove', reactionRequestSchema, ({ account }, request) =>
    setReaction(account, request, false),
  );
  addSocketHandler(app, 'chat.sync', syncRequestSchema, ({ account }, { rev }) =>
    syncChat(account, rev),
  );
  addSocketHandler(app, 'convo.open', openRequestSchema, (connection, { convoId }) => {
    setOpenConversation(connection, convoId);
  });
}
