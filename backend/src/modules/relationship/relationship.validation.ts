import { z } from 'zod';

import { didSchema } from '../../shared/common.validation.js';

const relationshipTypeSchema = z
  .enum(['follow', 'mute', 'repost-mute', 'block'])
  .meta({ id: 'RelationshipType' });

const restrictionTypeSchema = relationshipTypeSchema
  .exclude(['follow'])
  .meta({ id: 'RestrictionType' });

export const relationshipParamsSchema = z.object({ type: relationshipTypeSchema, did: didSchema });
export const restrictionParamsSchema = z.object({ type: restrictionTypeSchema });

export type RelationshipParams = z.infer<typeof relationshipParamsSchema>;
export type RestrictionType = z.infer<typeof restrictionTypeSchema>;
