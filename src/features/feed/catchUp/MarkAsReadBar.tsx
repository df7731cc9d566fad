import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { FOLLOWING_FEED_KEY } from '@/api/feedItems';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/dialog';
import { showErrorToast } from '@/components/toast';

import { markAsRead } from './markAsRead';
import { selectFeed } from '../pinned/selectedFeed';

function confirmMarkAsRead(): Promise<boolean> {
  return confirmAction({
    title: 'Mark everything as read?',
    message: "Your spot is too far back to find again, so this can't be undone.",
    confirmLabel: 'Mark as read',
  });
}

export function MarkAsReadBar({ canUndo }: { canUndo: boolean }): ReactNode {
  const scope = useAccountScope();
  const mutation = useMutation({
    mutationFn: () => markAsRead(scope),
    onSuccess: () => {
      AccessibilityInfo.announceForAccessibility('Marked as read');
      selectFeed(scope.did, FOLLOWING_FEED_KEY);
      router.dismissTo('/');
    },
    onError: showErrorToast,
  });

  async function handlePress(): Promise<void> {
    if (canUndo || (await confirmMarkAsRead())) mutation.mutate();
  }

  return (
    <View className="border-t border-border px-4 py-2.5">
      <Button
        size="large"
        label="Mark as read and go to top"
        isLoading={mutation.isPending}
        onPress={handlePress}
      />
    </View>
  );
}
