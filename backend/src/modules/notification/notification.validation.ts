import { z } from 'zod';

import { pageQuerySchema, timestampSchema } from '../../shared/common.validation.js';
import { actorSummarySchema } from '../actor/actor.validation.js';
import { postSchema } from '../post/post.validation.js';

const notificationFilterSchema = z
  .enum(['all', 'mentions'])
  .meta({ id: 'NotificationFilter', description: '`mentions` also includes replies and quotes' });

export const notificationQuerySchema = pageQuerySchema.extend({
  filter: notificationFilterSchema.default('all'),
});

export const notificationReasonSchema = z
  .enum([
    'like',
    'repost',
    'like-via-repost',
    'repost-via-repost',
    'follow',
    'mention',
    'reply',
    'quote',
    'subscribed-post',
    'starterpack-joined',
    'verified',
    'unverified',
    'contact-match',
    'unknown',
  ])
  .meta({ id: 'NotificationReason' });

const notificationSchema = z
  .object({
    uri: z.string(),
    reason: notificationReasonSchema,
    author: actorSummarySchema,
    subjectUri: z.string().optional().describe('The post, feed or starter pack that it concerns'),
    isRead: z.boolean(),
    indexedAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = z
  .object({
    items: z.array(notificationSchema),
    posts: z.array(postSchema).describe('Each post that a subjectUri names, once'),
    cursor: z.string().optional(),
    seenAt: timestampSchema
      .optional()
      .describe('On the first page: the time that marks everything listed as seen'),
  })
  .meta({ id: 'NotificationPage' });

export const seenRequestSchema = z
  .object({ seenAt: timestampSchema })
  .meta({ id: 'NotificationsSeenRequest' });

export const unreadCountSchema = z.object({ count: z.int() }).meta({
  id: 'UnreadNotificationCount',
  description: 'Also the payload of the socket event `notification.count`',
});

export type NotificationQuery = z.infer<typeof notificationQuerySchema>;
export type NotificationReason = z.infer<typeof notificationReasonSchema>;
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationPage = z.infer<typeof notificationPageSchema>;
export type UnreadCount = z.infer<typeof unreadCountSchema>;
