import type { Post } from '@/api/generated/types.gen';
import { deletePost } from '@/api/posts';
import type { AccountScope } from '@/auth/AccountScope';
import { confirmAction } from '@/components/dialog';
import { showErrorToast, showToast } from '@/components/toast';

import { markPostDeleted } from '../state/deletedPosts';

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

  try {
    await deletePost(api, post.uri);
    markPostDeleted(did, post.uri);
    showToast({ message: 'Post deleted' });
    await queryClient.invalidateQueries({ queryKey: ['profile', did] });
  } catch (error) {
    showErrorToast(error);
  }
}
