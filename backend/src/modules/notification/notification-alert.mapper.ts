import type { Post } from '../post/post.validation.js';
import type { PushAlert } from '../push/push.mapper.js';
import type { PushCategory } from '../push/push.validation.js';
import type { Notification, NotificationReason } from './notification.validation.js';

interface AlertKind {
  category: PushCategory;
  /** Follows the author's name in the title. */
  action: string;
}

export const ALERT_KINDS: Partial<Record<NotificationReason, AlertKind>> = {
  like: { category: 'like', action: 'liked your post' },
  'like-via-repost': { category: 'like', action: 'liked your repost' },
  repost: { category: 'repost', action: 'reposted your post' },
  'repost-via-repost': { category: 'repost', action: 'reposted your repost' },
  follow: { category: 'follow', action: 'followed you' },
  mention: { category: 'mention', action: 'mentioned you' },
  reply: { category: 'reply', action: 'replied' },
  quote: { category: 'quote', action: 'quoted your post' },
};

/** Returns undefined for a reason without a category, and for a post that is muted or warned of. */
export function mapAlert(
  notification: Notification,
  post: Post | undefined,
): PushAlert | undefined {
  const { uri, reason, author, indexedAt } = notification;
  const kind = ALERT_KINDS[reason];
  if (!kind || post?.moderation || post?.isThreadMuted) return undefined;

  const action = reason === 'like' && !post ? 'liked your feed' : kind.action;
  return {
    key: uri,
    category: kind.category,
    title: `${author.displayName} ${action}`,
    body: post ? post.text : `@${author.handle}`,
    path: post
      ? `/thread?uri=${encodeURIComponent(post.uri)}`
      : `/profile/${encodeURIComponent(author.did)}`,
    createdAt: indexedAt,
  };
}
