import { toDatetimeString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { readNonEmptyPage } from '../../network/paging.js';
import { requestPoll } from '../../poller/poller.js';
import { isInCollection } from '../../shared/at-uri.js';
import type { AccountContext } from '../../shared/context.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { fetchPosts } from '../post/fetch-posts.js';
import { fetchNotificationViews } from './notification-view.js';
import type { NotificationView } from './notification-view.js';
import { mapNotifications } from './notification.mapper.js';
import type {
  NotificationPage,
  NotificationQuery,
  NotificationReason,
  UnreadCount,
} from './notification.validation.js';

export const UNREAD_COUNT_TASK_NAME = 'unreadNotificationCount';

const MENTION_REASONS: NotificationReason[] = ['mention', 'reply', 'quote'];

function isPostUri(uri: string | undefined): uri is string {
  return uri !== undefined && isInCollection(uri, app.bsky.feed.post.$type);
}

/** Moderates `views` and adds their posts. A notification whose post cannot show is omitted. */
export async function hydrateNotifications(
  account: AccountContext,
  views: NotificationView[],
): Promise<Pick<NotificationPage, 'items' | 'posts'>> {
  const notifications = mapNotifications(views, await loadModerationContext(account));
  const postUris = notifications.map(({ subjectUri }) => subjectUri).filter(isPostUri);
  const posts = await fetchPosts(account, postUris);

  const visibleUris = new Set(posts.map(({ uri }) => uri));
  const items = notifications.filter(
    ({ subjectUri }) => !isPostUri(subjectUri) || visibleUris.has(subjectUri),
  );
  return { items, posts };
}

export async function listNotifications(
  account: AccountContext,
  query: NotificationQuery,
): Promise<NotificationPage> {
  // Taken before the read, so that a notification that arrives meanwhile stays unread.
  const seenAt = query.cursor ? undefined : new Date().toISOString();
  const reasons = query.filter === 'mentions' ? MENTION_REASONS : undefined;

  await loadModerationContext(account);
  const page = await readNonEmptyPage(query.cursor, (cursor) =>
    fetchNotificationViews(account, { cursor, reasons }),
  );
  return { ...(await hydrateNotifications(account, page.items)), cursor: page.cursor, seenAt };
}

export async function getUnreadCount(account: AccountContext): Promise<UnreadCount> {
  const { count } = await account.client.call(app.bsky.notification.getUnreadCount, {});
  return { count };
}

export async function markSeen(account: AccountContext, seenAt: string): Promise<void> {
  // A future time would mark notifications as read before they arrive.
  const seenTime = new Date(Math.min(Date.parse(seenAt), Date.now()));
  await account.client.call(app.bsky.notification.updateSeen, {
    seenAt: toDatetimeString(seenTime),
  });
  requestPoll(account.app, account.did, UNREAD_COUNT_TASK_NAME);
}
