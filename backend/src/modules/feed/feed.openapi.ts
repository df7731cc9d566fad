import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import { feedPageSchema, feedParamsSchema, feedQuerySchema } from './feed.validation.js';
import { recheckRequestSchema, recheckResultSchema } from './recheck.validation.js';

export const feedPaths: ZodOpenApiPathsObject = {
  '/feeds/{feedKey}/items': {
    get: describeOperation({
      operationId: 'getFeedItems',
      summary: 'Read a page of a feed: the top, a cursor or a position',
      params: feedParamsSchema,
      query: feedQuerySchema,
      response: feedPageSchema,
    }),
  },
  '/feeds/{feedKey}/recheck': {
    post: describeOperation({
      operationId: 'recheckFeedItems',
      summary: 'Moderate items of a feed again, after a change of the rules',
      params: feedParamsSchema,
      body: recheckRequestSchema,
      response: recheckResultSchema,
    }),
  },
};
