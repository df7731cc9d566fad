import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { router } from 'expo-router';

import { addCachedBookmark } from '@/api/bookmarks';
import type { Post } from '@/api/generated/types.gen';
import type { AccountScope } from '@/auth/AccountScope';
import { showToast } from '@/components/toast';

import { writeToggle } from './writeToggle';
import { isToggleOn } from '../state/toggles';

export async function toggleEngagement(
  scope: AccountScope,
  post: Post,
  name: 'like' | 'repost',
): Promise<void> {
  const isOn = !isToggleOn(scope.did, post, name);
  if (isOn) void impactAsync(ImpactFeedbackStyle.Light);
  await writeToggle(scope, post, name, isOn);
  // The user's own profile lists likes and reposts. A refetch now would move a list being read.
  await scope.queryClient.invalidateQueries({
    queryKey: ['profileFeed', scope.did],
    refetchType: 'none',
  });
}

export function toggleSave(scope: AccountScope, post: Post): Promise<void> {
  const isOn = !isToggleOn(scope.did, post, 'save');
  if (isOn) {
    addCachedBookmark(scope.queryClient, post);
    showToast({
      icon: 'bookmark',
      message: 'Post saved',
      action: { label: 'View', onPress: () => router.navigate('/saved') },
    });
  } else {
    showToast({
      icon: 'bookmark-outline',
      message: 'Removed from saved posts',
      action: { label: 'Undo', onPress: () => void writeToggle(scope, post, 'save', true) },
    });
  }
  return writeToggle(scope, post, 'save', isOn);
}

export function toggleThreadMute(scope: AccountScope, post: Post): Promise<void> {
  const isOn = !isToggleOn(scope.did, post, 'threadMute');
  showToast({ message: isOn ? "You won't be notified about this thread" : 'Thread unmuted' });
  return writeToggle(scope, post, 'threadMute', isOn);
}
