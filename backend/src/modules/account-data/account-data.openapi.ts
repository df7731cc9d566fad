import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';

export const accountDataPaths: ZodOpenApiPathsObject = {
  '/account-data': {
    delete: describeOperation({
      operationId: 'deleteAccountData',
      summary: "End all of the account's sessions and delete everything stored for it here",
    }),
  },
};
