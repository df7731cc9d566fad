import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import { threadParamsSchema, threadRepliesSchema, threadSchema } from './thread.validation.js';

export const threadPaths: ZodOpenApiPathsObject = {
  '/threads/{postUri}': {
    get: describeOperation({
      operationId: 'getThread',
      summary: 'Read a post with its parents and the first levels of its replies',
      params: threadParamsSchema,
      response: threadSchema,
    }),
  },
  '/threads/{postUri}/replies': {
    get: describeOperation({
      operationId: 'getThreadReplies',
      summary: 'Read the next levels of replies below a post',
      params: threadParamsSchema,
      response: threadRepliesSchema,
    }),
  },
};
