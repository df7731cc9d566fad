import { z } from 'zod';

import {
  buildPageSchema,
  didSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../../shared/common.validation.js';
import { actorSchema } from '../../actor/actor.validation.js';
import { revSchema } from '../chat.validation.js';

const statusSchema = z.enum(['accepted', 'request']).meta({ id: 'ConversationStatus' });

const groupSchema = z
  .object({
    memberCount: z.number(),
    memberLimit: z.number(),
    ownerDid: z.string().optional().describe('Absent once the owner has left'),
    isOwner: z.boolean(),
    inviteCode: z.string().optional().describe('Set while the invite link is enabled'),
    joinRequestCount: z.number().optional().describe('Set for the owner, and capped at 21'),
  })
  .meta({ id: 'ChatGroup' });

export const conversationSchema = z
  .object({
    id: z.string(),
    rev: revSchema,
    name: z.string().describe("The group's name, or the other person's"),
    members: z.array(actorSchema).describe('Excludes the viewer, and is partial for a group'),
    group: groupSchema.optional(),
    status: statusSchema,
    unreadCount: z.number(),
    isMuted: z.boolean(),
    restriction: z
      .enum(['locked', 'blocking', 'recipientUnavailable'])
      .optional()
      .describe('Why the viewer cannot send messages'),
    preview: z.string().describe('Describes the latest message, notice or reaction'),
    updatedAt: timestampSchema.optional().describe('Absent for a direct chat without messages'),
  })
  .meta({ id: 'Conversation' });

export const conversationPageSchema = buildPageSchema(conversationSchema).meta({
  id: 'ConversationPage',
});

export const conversationQuerySchema = pageQuerySchema.extend({
  status: statusSchema.default('accepted'),
});

export const directChatRequestSchema = z
  .object({ did: didSchema })
  .meta({ id: 'DirectChatRequest' });

export type Conversation = z.infer<typeof conversationSchema>;
export type ConversationPage = z.infer<typeof conversationPageSchema>;
export type ConversationQuery = z.infer<typeof conversationQuerySchema>;
