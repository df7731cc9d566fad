import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import {
  notificationPageSchema,
  notificationQuerySchema,
  seenRequestSchema,
  unreadCountSchema,
} from './notification.validation.js';

export const notificationPaths: ZodOpenApiPathsObject = {
  '/notifications': {
    get: describeOperation({
      operationId: 'listNotifications',
      summary: 'List notifications, newest first and ungrouped',
      query: notificationQuerySchema,
      response: notificationPageSchema,
    }),
  },
  '/notifications/unread-count': {
    get: describeOperation({
      operationId: 'getUnreadNotificationCount',
      summary: 'Count the unread notifications',
      response: unreadCountSchema,
    }),
  },
  '/notifications/seen': {
    put: describeOperation({
      operationId: 'markNotificationsSeen',
      summary: 'Mark the notifications before seenAt as read',
      body: seenRequestSchema,
    }),
  },
};
