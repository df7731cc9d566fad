import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import { pushRegistrationSchema, pushStatusSchema } from './push.validation.js';

export const pushPaths: ZodOpenApiPathsObject = {
  '/push/status': {
    get: describeOperation({
      operationId: 'getPushStatus',
      summary: 'Read whether this server can send push alerts',
      response: pushStatusSchema,
    }),
  },
  '/push/registration': {
    put: describeOperation({
      operationId: 'savePushRegistration',
      summary: "Send the chosen categories of alerts to this session's device until it signs out",
      body: pushRegistrationSchema,
    }),
    delete: describeOperation({
      operationId: 'deletePushRegistration',
      summary: "Stop sending alerts to this session's device",
    }),
  },
};
