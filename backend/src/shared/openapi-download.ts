import type { ZodOpenApiOperationObject } from 'zod-openapi';

import { describeOperation } from './openapi-operation.js';

/** Builds the OpenAPI entry of an operation that answers with a file. */
export function describeDownload(
  mediaType: string,
  description: Parameters<typeof describeOperation>[0],
): ZodOpenApiOperationObject {
  const { responses, ...operation } = describeOperation(description);
  return {
    ...operation,
    responses: {
      200: {
        description: 'Success',
        content: { [mediaType]: { schema: { type: 'string', format: 'binary' } } },
      },
      default: responses.default,
    },
  };
}
