import { z } from 'zod';

import { buildPageSchema } from '../../shared/common.validation.js';

export const actorSchema = z
  .object({
    did: z.string(),
    handle: z.string(),
    displayName: z.string().describe('Never empty, and free of bidirectional controls'),
    avatarUrl: z.string().optional(),
  })
  .meta({ id: 'Actor' });

export const relationshipSchema = z
  .object({
    isFollowing: z.boolean(),
    isFollowedBy: z.boolean(),
    isMuted: z.boolean(),
    areRepostsMuted: z.boolean(),
    isBlocking: z.boolean(),
    isBlockedBy: z.boolean(),
  })
  .meta({ id: 'Relationship', description: "From the signed-in account's point of view" });

export const actorSummarySchema = z
  .object({ ...actorSchema.shape, description: z.string(), relationship: relationshipSchema })
  .meta({ id: 'ActorSummary' });

export const actorPageSchema = buildPageSchema(actorSummarySchema).meta({ id: 'ActorPage' });

export type Actor = z.infer<typeof actorSchema>;
export type Relationship = z.infer<typeof relationshipSchema>;
export type ActorSummary = z.infer<typeof actorSummarySchema>;
export type ActorPage = z.infer<typeof actorPageSchema>;
