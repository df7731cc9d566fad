import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import {
  feedSummarySchema,
  feedUriParamsSchema,
  savedFeedInputSchema,
  savedFeedListSchema,
  savedFeedOrderSchema,
} from './saved-feed.validation.js';

export const savedFeedPaths: ZodOpenApiPathsObject = {
  '/feeds/{feedUri}/summary': {
    get: describeOperation({
      operationId: 'getFeedSummary',
      summary: 'Read the name, description and creator of a feed generator or a list',
      params: feedUriParamsSchema,
      response: feedSummarySchema,
    }),
  },
  '/saved-feeds': {
    get: describeOperation({
      operationId: 'listSavedFeeds',
      summary: 'List the pinned and the saved feeds',
      response: savedFeedListSchema,
    }),
    patch: describeOperation({
      operationId: 'reorderSavedFeeds',
      summary: 'Put the named feeds in the given order; the others do not move',
      body: savedFeedOrderSchema,
    }),
  },
  '/saved-feeds/{feedUri}': {
    put: describeOperation({
      operationId: 'saveFeed',
      summary: 'Save a feed at the end of the list, pinned or unpinned',
      params: feedUriParamsSchema,
      body: savedFeedInputSchema,
    }),
    delete: describeOperation({
      operationId: 'removeSavedFeed',
      summary: 'Remove a feed from the saved feeds',
      params: feedUriParamsSchema,
    }),
  },
};
