import { router } from 'expo-router';

import type { Post } from '@/api/generated/types.gen';
import { seedPostQuery } from '@/api/posts';
import type { AccountScope } from '@/auth/AccountScope';
import { getThreadRoute } from '@/navigation/routes';

export function openThread({ queryClient }: AccountScope, post: Post): void {
  seedPostQuery(queryClient, post);
  router.push(getThreadRoute(post.uri));
}
