import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { pageQuerySchema } from '../../shared/common.validation.js';
import { describeOperation } from '../../shared/openapi-operation.js';
import { actorPageSchema, relationshipSchema } from '../actor/actor.validation.js';
import { relationshipParamsSchema, restrictionParamsSchema } from './relationship.validation.js';

export const relationshipPaths: ZodOpenApiPathsObject = {
  '/relationships/{type}': {
    get: describeOperation({
      operationId: 'listRestrictedActors',
      summary: 'List the muted, repost-muted or blocked accounts',
      params: restrictionParamsSchema,
      query: pageQuerySchema,
      response: actorPageSchema,
    }),
  },
  '/relationships/{type}/{did}': {
    put: describeOperation({
      operationId: 'createRelationship',
      summary: 'Follow, mute or block an account, or mute its reposts',
      params: relationshipParamsSchema,
      response: relationshipSchema,
    }),
    delete: describeOperation({
      operationId: 'deleteRelationship',
      summary: 'Undo a follow, mute, repost mute or block',
      params: relationshipParamsSchema,
      response: relationshipSchema,
    }),
  },
};
