import type { Post } from '@/api/generated/types.gen';
import { describeHiddenPost } from '@/features/posts/describeModeration';
import { formatQuantity } from '@/utils/formatCount';

import type { NotificationGroup } from './groupNotifications';
import { REASON_STYLES } from './reasonStyles';

function getSubjectNoun(post: Post | undefined): string {
  if (!post) return 'feed';
  return post.replyParentUri ? 'reply' : 'post';
}

/** What follows the first name in a row's sentence, such as "and 2 others liked your post". */
export function describeAction({ newest, authorsByDid, post }: NotificationGroup): string {
  const otherCount = authorsByDid.size - 1;
  const words = [REASON_STYLES[newest.reason].action];
  if (otherCount > 0) words.unshift('and', formatQuantity(otherCount, 'other'));
  if (newest.reason === 'like' || newest.reason === 'repost') words.push(getSubjectNoun(post));
  return words.join(' ');
}

export function getExcerpt({ text, moderation }: Post): string {
  return moderation?.action === 'collapse' ? describeHiddenPost(moderation) : text;
}
