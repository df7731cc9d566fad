import { z } from 'zod';

import { chatIdSchema, revSchema } from '../chat.validation.js';
import { conversationSchema } from '../conversation/conversation.validation.js';
import { chatItemSchema, messageSchema } from '../message/message.validation.js';

const eventFields = { rev: revSchema, convoId: z.string() };

export const chatEventSchema = z
  .union([
    z.object({ ...eventFields, type: z.literal('message.new'), message: chatItemSchema }),
    z.object({ ...eventFields, type: z.literal('reaction'), message: messageSchema }),
    z.object({ ...eventFields, type: z.literal('read') }),
    z.object({
      ...eventFields,
      type: z.literal('convo.update'),
      conversation: conversationSchema.optional().describe('Absent once the account has left'),
      deletedMessageIds: z.array(z.string()),
    }),
    z
      .object({ rev: revSchema, type: z.literal('chat.reset') })
      .describe('Events up to `rev` are not replayed, so the client reads its chats again'),
  ])
  .meta({ id: 'ChatEvent', description: 'Payload of the server event that `type` names' });

export const syncRequestSchema = z
  .object({ rev: revSchema.optional() })
  .meta({ id: 'ChatSyncRequest', description: 'Payload of `chat.sync`' });

export const eventBatchSchema = z
  .object({ events: z.array(chatEventSchema), rev: revSchema })
  .meta({ id: 'ChatEventBatch', description: 'The events after the requested rev, up to `rev`' });

export const openRequestSchema = z.object({ convoId: chatIdSchema.optional() }).meta({
  id: 'ConversationOpenRequest',
  description: 'Payload of `convo.open`: the chat on screen, if any',
});

export type ChatEvent = z.infer<typeof chatEventSchema>;
export type ChatEventBatch = z.infer<typeof eventBatchSchema>;
