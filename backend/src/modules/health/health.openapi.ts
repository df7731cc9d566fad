import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';

export const healthPaths: ZodOpenApiPathsObject = {
  '/health': {
    get: describeOperation({
      operationId: 'getHealth',
      summary: 'Check that the server and its database are ready',
      response: z.object({ status: z.literal('ok') }),
      isPublic: true,
    }),
  },
};
