import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import {
  interactionSettingsSchema,
  publishRequestSchema,
  publishResultSchema,
} from './publish.validation.js';

export const publishPaths: ZodOpenApiPathsObject = {
  '/posts': {
    post: describeOperation({
      operationId: 'publishPosts',
      summary: 'Publish a post or a thread, atomically and at most once',
      body: publishRequestSchema,
      response: publishResultSchema,
    }),
  },
  '/interaction-settings': {
    get: describeOperation({
      operationId: 'getInteractionSettings',
      summary:
        'Read who can reply to and quote a post that is published without interactionSettings',
      response: interactionSettingsSchema,
    }),
  },
};
