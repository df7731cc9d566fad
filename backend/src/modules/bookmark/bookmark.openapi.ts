import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { pageQuerySchema } from '../../shared/common.validation.js';
import { describeOperation } from '../../shared/openapi-operation.js';
import { postParamsSchema, postVersionSchema } from '../post/post-request.validation.js';
import { bookmarkPageSchema } from './bookmark.validation.js';

export const bookmarkPaths: ZodOpenApiPathsObject = {
  '/bookmarks': {
    get: describeOperation({
      operationId: 'listBookmarks',
      summary: 'List saved posts, most recently saved first',
      query: pageQuerySchema,
      response: bookmarkPageSchema,
    }),
  },
  '/bookmarks/{postUri}': {
    put: describeOperation({
      operationId: 'createBookmark',
      summary: 'Save a post',
      params: postParamsSchema,
      body: postVersionSchema,
    }),
    delete: describeOperation({
      operationId: 'deleteBookmark',
      summary: 'Remove a saved post',
      params: postParamsSchema,
    }),
  },
};
