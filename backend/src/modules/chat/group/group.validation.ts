import { z } from 'zod';

import { buildPageSchema, didSchema } from '../../../shared/common.validation.js';
import { buildLimitedTextSchema } from '../../../shared/limited-text.js';
import { actorSchema } from '../../actor/actor.validation.js';
import { conversationParamsSchema } from '../chat.validation.js';

const MAX_NAME_GRAPHEMES = 50;

export const groupNameSchema = z
  .object({ name: buildLimitedTextSchema(MAX_NAME_GRAPHEMES).min(1) })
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

export const memberPageSchema = buildPageSchema(memberSchema).meta({ id: 'GroupMemberPage' });

export const joinRequestPageSchema = buildPageSchema(actorSchema).meta({ id: 'JoinRequestPage' });

export type NewGroup = z.infer<typeof newGroupSchema>;
export type MemberPage = z.infer<typeof memberPageSchema>;
export type JoinRequestPage = z.infer<typeof joinRequestPageSchema>;
