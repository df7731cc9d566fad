import { router } from 'expo-router';

import { ApiError } from '@/api/ApiError';
import type { Post } from '@/api/generated/types.gen';
import { seedPostQuery } from '@/api/posts';
import type { AccountScope } from '@/auth/AccountScope';
import { showErrorToast } from '@/components/toast';
import { getComposerRoute } from '@/navigation/routes';

export function openReplyComposer({ queryClient }: AccountScope, post: Post): void {
  if (post.isReplyDisabled) {
    showErrorToast(new ApiError('REPLY_DISABLED', 'post.isReplyDisabled is true'));
    return;
  }
  seedPostQuery(queryClient, post);
  router.push(getComposerRoute({ replyToUri: post.uri }));
}

export function openQuoteComposer({ queryClient }: AccountScope, post: Post): void {
  seedPostQuery(queryClient, post);
  router.push(getComposerRoute({ quoteUri: post.uri }));
}
