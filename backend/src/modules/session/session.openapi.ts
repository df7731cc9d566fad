import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import { credentialsSchema, refreshRequestSchema, sessionSchema } from './session.validation.js';

export const sessionPaths: ZodOpenApiPathsObject = {
  '/session': {
    post: describeOperation({
      operationId: 'createSession',
      summary: 'Sign in',
      body: credentialsSchema,
      response: sessionSchema,
      isPublic: true,
    }),
    delete: describeOperation({ operationId: 'deleteSession', summary: 'Sign out' }),
  },
  '/session/refresh': {
    post: describeOperation({
      operationId: 'refreshSession',
      summary: 'Exchange a refresh token for new tokens',
      body: refreshRequestSchema,
      response: sessionSchema,
      isPublic: true,
    }),
  },
};
