import { chat } from '@bsky/sdk/lexicons';
import { z } from 'zod';

import { didSchema } from '../../../shared/common.validation.js';
import { actorSchema } from '../../actor/actor.validation.js';
import { conversationParamsSchema } from '../chat.validation.js';

function isWithinNameLimit(name: string): boolean {
  return chat.bsky.group.createGroup.$input.schema.matches({ name, members: [] });
}

export const groupNameSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1)
      .refine(isWithinNameLimit, 'Expected at most 50 graphemes and 500 bytes'),
  })
  .meta({ id: 'GroupName' });

export const newMembersSchema = z
  .object({ memberDids: z.array(didSchema).min(1) })
  .meta({ id: 'NewMembers' });

export const newGroupSchema = z
  .object({ ...groupNameSchema.shape, ...newMembersSchema.shape })
  .meta({ id: 'NewGroup' });

export const memberParamsSchema = conversationParamsSchema.extend({ did: didSchema });

const memberSchema = z
  .object({ ...actorSchema.shape, isOwner: z.boolean() })
  .meta({ id: 'GroupMember' });

export const memberPageSchema = z
  .object({ items: z.array(memberSchema), cursor: z.string().optional() })
  .meta({ id: 'GroupMemberPage' });

export type NewGroup = z.infer<typeof newGroupSchema>;
export type MemberPage = z.infer<typeof memberPageSchema>;
