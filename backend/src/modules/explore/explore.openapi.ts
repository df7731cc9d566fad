import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { pageQuerySchema } from '../../shared/common.validation.js';
import { describeOperation } from '../../shared/openapi-operation.js';
import { feedSummaryPageSchema, trendingHashtagsSchema } from './explore.validation.js';

export const explorePaths: ZodOpenApiPathsObject = {
  '/explore/hashtags': {
    get: describeOperation({
      operationId: 'getTrendingHashtags',
      summary: 'List the hashtags in trending topics, ranked by distinct authors',
      response: trendingHashtagsSchema,
    }),
  },
  '/explore/feeds': {
    get: describeOperation({
      operationId: 'getSuggestedFeeds',
      summary: 'List suggested feeds',
      query: pageQuerySchema,
      response: feedSummaryPageSchema,
    }),
  },
};
