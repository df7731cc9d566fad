import type { ActorSummary, Notification, NotificationPage, Post } from '@/api/generated/types.gen';

import { REASON_STYLES } from './reasonStyles';

/** One row of the list. */
export interface NotificationGroup {
  key: string;
  newest: Notification;
  /** Newest first. */
  authorsByDid: Map<string, ActorSummary>;
  post: Post | undefined;
  isUnread: boolean;
  /** The index of the page that holds `newest`. */
  pageIndex: number;
}

function getGroupKey({ uri, reason, subjectUri }: Notification): string {
  return REASON_STYLES[reason].activityList && subjectUri ? `${reason} ${subjectUri}` : uri;
}

/**
 * Merges the likes, and the reposts, of each subject across `pages`, in one pass. A group takes the
 * position of its newest notification, so loading an older page never moves a row.
 */
export function groupNotifications(pages: NotificationPage[]): NotificationGroup[] {
  const groupsByKey = new Map<string, NotificationGroup>();

  for (const [pageIndex, { items, posts }] of pages.entries()) {
    const postsByUri = new Map(posts.map((post) => [post.uri, post]));
    for (const notification of items) {
      const { author, subjectUri, isRead } = notification;
      const key = getGroupKey(notification);
      const group = groupsByKey.get(key) ?? {
        key,
        newest: notification,
        authorsByDid: new Map<string, ActorSummary>(),
        post: subjectUri ? postsByUri.get(subjectUri) : undefined,
        isUnread: !isRead,
        pageIndex,
      };
      group.authorsByDid.set(author.did, author);
      groupsByKey.set(key, group);
    }
  }
  return [...groupsByKey.values()];
}

/** The post that the row shows in full, with its media and actions. */
export function getFullPost({ newest, post }: NotificationGroup): Post | undefined {
  return REASON_STYLES[newest.reason].showsPost ? post : undefined;
}
