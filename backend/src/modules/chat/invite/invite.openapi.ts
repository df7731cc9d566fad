import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../../shared/openapi-operation.js';
import { inviteParamsSchema, inviteSchema } from './invite.validation.js';

const inviteOperation = { params: inviteParamsSchema, response: inviteSchema };

export const invitePaths: ZodOpenApiPathsObject = {
  '/invites/{code}': {
    get: describeOperation({
      ...inviteOperation,
      operationId: 'getInvite',
      summary: 'Preview the group of an invite link',
    }),
  },
  '/invites/{code}/join-request': {
    put: describeOperation({
      ...inviteOperation,
      operationId: 'joinGroup',
      summary: 'Join the group, or ask its owner for approval',
    }),
    delete: describeOperation({
      ...inviteOperation,
      operationId: 'withdrawJoinRequest',
      summary: 'Withdraw a request that awaits approval',
    }),
  },
};
