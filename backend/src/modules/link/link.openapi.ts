import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import {
  handleParamsSchema,
  resolvedHandleSchema,
  resolvedShortLinkSchema,
  shortLinkParamsSchema,
} from './link.validation.js';

export const linkPaths: ZodOpenApiPathsObject = {
  '/handles/{handle}': {
    get: describeOperation({
      operationId: 'resolveHandle',
      summary: 'Resolve the handle in a link to its DID',
      params: handleParamsSchema,
      response: resolvedHandleSchema,
    }),
  },
  '/short-links/{code}': {
    get: describeOperation({
      operationId: 'resolveShortLink',
      summary: 'Resolve a go.bsky.app short link',
      params: shortLinkParamsSchema,
      response: resolvedShortLinkSchema,
    }),
  },
};
