import { router } from 'expo-router';

import type { Post } from '@/api/generated/types.gen';
import { seedPostQuery } from '@/api/posts';
import type { AccountScope } from '@/auth/AccountScope';
import { getThreadRoute } from '@/navigation/routes';

import { isThreadVisible } from '../state/visibleThread';

export function openThread({ queryClient }: AccountScope, post: Post): void {
  // In the split layout a post stays pressable beside its open thread.
  if (isThreadVisible(post.uri)) return;
  seedPostQuery(queryClient, post);
  router.push(getThreadRoute(post.uri));
}
