import { z } from 'zod';

import { actorSchema } from '../../actor/actor.validation.js';

const MAX_CODE_LENGTH = 100;

export const inviteCodeSchema = z.string().min(1).max(MAX_CODE_LENGTH);
export const inviteParamsSchema = z.object({ code: inviteCodeSchema });

const validInviteSchema = z
  .object({
    code: z.string(),
    state: z.enum(['open', 'approvalRequired', 'pending', 'followRequired', 'member']),
    convoId: z.string(),
    name: z.string(),
    owner: actorSchema,
    memberCount: z.number(),
  })
  .meta({ id: 'ValidInvite' });

export const inviteSchema = z
  .union([validInviteSchema, z.object({ code: z.string(), state: z.literal('invalid') })])
  .meta({ id: 'Invite' });

export type Invite = z.infer<typeof inviteSchema>;
