import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import { positionParamsSchema, positionSchema } from './position.validation.js';

export const positionPaths: ZodOpenApiPathsObject = {
  '/position/{feedKey}': {
    get: describeOperation({
      operationId: 'getPosition',
      summary: 'Read the reading position, or null if none is stored',
      params: positionParamsSchema,
      response: positionSchema.nullable(),
    }),
    put: describeOperation({
      operationId: 'savePosition',
      summary: 'Write the reading position; the latest updatedAt wins and is returned',
      params: positionParamsSchema,
      body: positionSchema,
      response: positionSchema,
    }),
  },
};
