import type { ActorSummary, Notification, NotificationPage, Post } from '@/api/generated/types.gen';

import { REASON_STYLES } from './reasonStyles';

/** One row of the list. */
export interface NotificationGroup {
  key: string;
  newest: Notification;
  /** Newest first, without the author of `newest`. */
  otherAuthors: ActorSummary[];
  post: Post | undefined;
  isUnread: boolean;
}

function getGroupKey({ uri, reason, subjectUri }: Notification): string {
  return REASON_STYLES[reason].activityList && subjectUri ? `${reason} ${subjectUri}` : uri;
}

/**
 * Merges the likes, and the reposts, of each subject across `pages`, in one pass. A group takes the
 * position of its newest notification, so loading an older page never moves a row. Groups from
 * `unreadSince` onward count as unread even if they have been marked as seen.
 */
export function groupNotifications(
  pages: NotificationPage[],
  unreadSince?: string,
): NotificationGroup[] {
  const postsByUri = new Map(pages.flatMap((page) => page.posts).map((post) => [post.uri, post]));
  const groupsByKey = new Map<string, NotificationGroup>();
  const memberKeys = new Set<string>();

  for (const notification of pages.flatMap((page) => page.items)) {
    const { author, subjectUri, isRead, indexedAt } = notification;
    const key = getGroupKey(notification);
    const memberKey = `${key} ${author.did}`;
    if (memberKeys.has(memberKey)) continue;
    memberKeys.add(memberKey);

    const group = groupsByKey.get(key);
    if (group) {
      group.otherAuthors.push(author);
      continue;
    }
    groupsByKey.set(key, {
      key,
      newest: notification,
      otherAuthors: [],
      post: subjectUri ? postsByUri.get(subjectUri) : undefined,
      isUnread: !isRead || (unreadSince !== undefined && indexedAt >= unreadSince),
    });
  }
  return [...groupsByKey.values()];
}

/** The post that the row shows in full, with its media and actions. */
export function getFullPost({ newest, post }: NotificationGroup): Post | undefined {
  return REASON_STYLES[newest.reason].showsPost ? post : undefined;
}
