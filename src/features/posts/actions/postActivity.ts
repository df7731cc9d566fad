import { router } from 'expo-router';

import type { Post } from '@/api/generated/types.gen';

import type { PostEngagement } from '../state/toggles';

export type ActivityList = 'likes' | 'reposts' | 'quotes';

interface ActivityCount {
  list: ActivityList;
  count: number;
  /** Singular or plural, to agree with `count`. */
  noun: string;
}

/** Returns the counts above zero. */
export function listActivityCounts(post: Post, engagement: PostEngagement): ActivityCount[] {
  const counts = [
    { list: 'likes', singular: 'like', count: engagement.likeCount },
    { list: 'reposts', singular: 'repost', count: engagement.repostCount },
    { list: 'quotes', singular: 'quote', count: post.quoteCount },
  ] as const;
  return counts
    .filter(({ count }) => count > 0)
    .map(({ list, singular, count }) => ({ list, count, noun: count === 1 ? singular : list }));
}

export function openPostActivity(postUri: string, list: ActivityList): void {
  router.push({ pathname: '/post-activity', params: { uri: postUri, list } });
}
