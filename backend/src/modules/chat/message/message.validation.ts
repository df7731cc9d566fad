import { z } from 'zod';

import {
  atUriSchema,
  buildPageSchema,
  timestampSchema,
} from '../../../shared/common.validation.js';
import { actorSchema } from '../../actor/actor.validation.js';
import { recordEmbedSchema } from '../../post/post.validation.js';
import { textSegmentSchema } from '../../rich-text/rich-text.validation.js';
import { chatIdSchema, conversationParamsSchema, revSchema } from '../chat.validation.js';
import { inviteCodeSchema, inviteSchema } from '../invite/invite.validation.js';

const MAX_EMOJI_LENGTH = 64;

const itemFields = { id: z.string(), rev: revSchema, sentAt: timestampSchema, text: z.string() };

export const messageSchema = z
  .object({
    ...itemFields,
    type: z.literal('message'),
    senderDid: z.string(),
    sender: actorSchema.optional().describe('Absent if the network sent no profile'),
    segments: z.array(textSegmentSchema),
    record: recordEmbedSchema.optional(),
    invite: inviteSchema.optional(),
    replyToText: z.string().optional().describe('Summary of the message that this one answers'),
    reactions: z.array(z.object({ value: z.string(), senderDid: z.string() })),
    clientId: z.string().optional().describe('Set if the account sent it through this server'),
  })
  .meta({ id: 'ChatMessage' });

const noticeSchema = z
  .object({ ...itemFields, type: z.literal('notice') })
  .meta({ id: 'ChatNotice', description: 'A change to a group' });

export const chatItemSchema = z.union([messageSchema, noticeSchema]).meta({ id: 'ChatItem' });

export const chatItemPageSchema = buildPageSchema(chatItemSchema).meta({ id: 'ChatItemPage' });

export const sendRequestSchema = conversationParamsSchema
  .extend({
    clientId: z.uuid().describe('The same in every attempt to send one message'),
    segments: z.array(textSegmentSchema),
    postUri: atUriSchema.optional(),
    inviteCode: inviteCodeSchema.optional(),
  })
  .refine(
    ({ segments, postUri }) => postUri ?? segments.some(({ text }) => text.trim() !== ''),
    'Expected text in segments, or postUri',
  )
  .meta({ id: 'MessageSendRequest', description: 'Payload of `message.send`' });

export const sendResultSchema = z.object({ message: messageSchema.optional() }).meta({
  id: 'MessageSendResult',
  description: '`message` is absent if an earlier attempt delivered it and it is no longer recent',
});

export const messageReferenceSchema = conversationParamsSchema
  .extend({ messageId: chatIdSchema })
  .meta({ id: 'MessageReference', description: 'Payload of `message.delete`' });

export const reactionRequestSchema = z
  .object({
    ...messageReferenceSchema.shape,
    value: z.string().min(1).max(MAX_EMOJI_LENGTH).describe('One emoji'),
  })
  .meta({
    id: 'ReactionRequest',
    description: 'Payload of `reaction.add` and `reaction.remove`, which answer with the message',
  });

export type ChatMessage = z.infer<typeof messageSchema>;
export type ChatItem = z.infer<typeof chatItemSchema>;
export type ChatItemPage = z.infer<typeof chatItemPageSchema>;
export type SendRequest = z.infer<typeof sendRequestSchema>;
export type SendResult = z.infer<typeof sendResultSchema>;
export type MessageReference = z.infer<typeof messageReferenceSchema>;
export type ReactionRequest = z.infer<typeof reactionRequestSchema>;
