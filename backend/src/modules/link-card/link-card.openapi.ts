import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import { linkEmbedSchema } from '../post/media-embed.validation.js';
import { linkCardQuerySchema } from './link-card.validation.js';

export const linkCardPaths: ZodOpenApiPathsObject = {
  '/link-card': {
    get: describeOperation({
      operationId: 'getLinkCard',
      summary: 'Preview the card of a public web page; thumbnailUrl is a data URL',
      query: linkCardQuerySchema,
      response: linkEmbedSchema,
    }),
  },
};
