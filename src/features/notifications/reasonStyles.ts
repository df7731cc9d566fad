import type { NotificationReason } from '@/api/generated/types.gen';
import type { IconName } from '@/components/Icon';
import type { ActivityList } from '@/features/posts/actions/postActivity';

interface ReasonStyle {
  /** Follows the names in the row's sentence. */
  action: string;
  icon: IconName;
  /** Defaults to the accent colour. */
  badgeClass?: string;
  /** Set for the reasons that are grouped by subject: the post's list of everyone who did this. */
  activityList?: ActivityList;
  /** Whether the subject is the author's post, which the row shows in full. */
  showsPost?: boolean;
  offersFollow?: boolean;
}

const LIKE_STYLE = { icon: 'heart', badgeClass: 'bg-like', activityList: 'likes' } as const;
const REPOST_STYLE = { icon: 'repeat', badgeClass: 'bg-repost', activityList: 'reposts' } as const;

export const REASON_STYLES: Record<NotificationReason, ReasonStyle> = {
  like: { ...LIKE_STYLE, action: 'liked your' },
  'like-via-repost': { ...LIKE_STYLE, action: 'liked your repost' },
  repost: { ...REPOST_STYLE, action: 'reposted your' },
  'repost-via-repost': { ...REPOST_STYLE, action: 'reposted your repost' },
  mention: { action: 'mentioned you', icon: 'at', showsPost: true },
  reply: { action: 'replied', icon: 'chatbubble', showsPost: true },
  quote: { action: 'quoted you', icon: 'chatbox-ellipses', showsPost: true },
  'subscribed-post': { action: 'posted', icon: 'notifications', showsPost: true },
  follow: { action: 'followed you', icon: 'person-add', offersFollow: true },
  'starterpack-joined': {
    action: 'joined with your starter pack',
    icon: 'people',
    offersFollow: true,
  },
  'contact-match': {
    action: 'from your contacts is on Bluesky',
    icon: 'people',
    offersFollow: true,
  },
  verified: { action: 'verified you', icon: 'checkmark' },
  unverified: { action: 'removed your verification', icon: 'close' },
  unknown: { action: 'sent you a notification', icon: 'notifications' },
};
