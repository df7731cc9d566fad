import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import {
  catchUpInputSchema,
  catchUpItemPageSchema,
  catchUpItemsQuerySchema,
  catchUpParamsSchema,
  catchUpSchema,
} from './catch-up.validation.js';

export const catchUpPaths: ZodOpenApiPathsObject = {
  '/catch-ups': {
    post: describeOperation({
      operationId: 'startCatchUp',
      summary: 'Start a digest of Following above a position, and scan the first 500 items',
      body: catchUpInputSchema,
      response: catchUpSchema,
    }),
  },
  '/catch-ups/{catchUpId}/scan': {
    post: describeOperation({
      operationId: 'continueCatchUp',
      summary: 'Scan the next 500 items; repeat until the response has a digest',
      params: catchUpParamsSchema,
      response: catchUpSchema,
    }),
  },
  '/catch-ups/{catchUpId}/items': {
    get: describeOperation({
      operationId: 'listCatchUpItems',
      summary: 'List the items of a digest by section, person or link',
      params: catchUpParamsSchema,
      query: catchUpItemsQuerySchema,
      response: catchUpItemPageSchema,
    }),
  },
};
