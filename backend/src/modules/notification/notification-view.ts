import { app } from '@bsky/sdk/lexicons';

import { callLeniently } from '../../network/lenient-call.js';
import type { Page } from '../../network/paging.js';
import type { AccountContext } from '../../shared/context.js';
import { parseSubjectUri } from '../post/post-record.js';
import { notificationReasonSchema } from './notification.validation.js';
import type { NotificationReason } from './notification.validation.js';

const { listNotifications } = app.bsky.notification;

export type NotificationView = app.bsky.notification.listNotifications.Notification;

const PAGE_SIZE = 50;

export async function fetchNotificationViews(
  account: AccountContext,
  params: { cursor?: string; reasons?: NotificationReason[] },
): Promise<Page<NotificationView>> {
  const { notifications, cursor } = await callLeniently(account.client, listNotifications, {
    params: { ...params, limit: PAGE_SIZE },
  });
  return { items: notifications, cursor };
}

export function getReason(view: NotificationView): NotificationReason {
  return notificationReasonSchema.safeParse(view.reason).data ?? 'unknown';
}

export function getSubjectUri(view: NotificationView): string | undefined {
  switch (getReason(view)) {
    case 'like':
    case 'repost':
    case 'starterpack-joined':
      return view.reasonSubject;
    case 'like-via-repost':
    case 'repost-via-repost':
      // reasonSubject names the repost, not the post.
      return parseSubjectUri(view.record);
    case 'mention':
    case 'reply':
    case 'quote':
    case 'subscribed-post':
      return view.uri;
    default:
      return undefined;
  }
}
