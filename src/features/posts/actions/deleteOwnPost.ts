import type { Post } from '@/api/generated/types.gen';
import { deletePost } from '@/api/posts';
import { getServerTime } from '@/api/serverClock';
import type { AccountScope } from '@/auth/AccountScope';
import { confirmAction } from '@/components/dialog';
import { showErrorToast, showToast } from '@/components/toast';

import { markPostDeleted } from '../state/deletedPosts';
import { recordReplyCountChange } from '../state/replyCounts';

export async function deleteOwnPost(
  { did, api, queryClient }: AccountScope,
  post: Post,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete this post?',
    message: "You can't undo this.",
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;

  const requestedAtMs = getServerTime();
  try {
    await deletePost(api, post.uri);
    markPostDeleted(did, post.uri);
    if (post.replyParentUri) {
      recordReplyCountChange(did, { parentUri: post.replyParentUri, delta: -1, requestedAtMs });
    }
    showToast({ message: 'Post deleted' });
    // The user's own profile is cached under a DID or a handle.
    await queryClient.invalidateQueries({ queryKey: ['profile'] });
  } catch (error) {
    showErrorToast(error);
  }
}
