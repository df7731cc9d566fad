import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { deleteBookmark, removeCachedBookmark } from '@/api/bookmarks';
import type { Bookmark } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';

export function UnavailableBookmarkRow({ bookmark }: { bookmark: Bookmark }): ReactNode {
  const { postUri, isDeleted } = bookmark;
  const { api, queryClient } = useAccountScope();
  const removeMutation = useMutation({
    mutationFn: () => deleteBookmark(api, postUri),
    onSuccess: () => removeCachedBookmark(queryClient, postUri),
    onError: showErrorToast,
  });

  return (
    <View className="flex-row items-center gap-2.5 border-b border-border px-4 py-2">
      <Icon name={isDeleted ? 'trash-outline' : 'eye-off-outline'} size={19} tone="muted" />
      <Text variant="small" weight="bold" tone="muted" className="flex-1">
        {isDeleted ? 'This post was deleted' : "This post isn't available"}
      </Text>
      <Button
        label="Remove"
        variant="link"
        size="inline"
        isLoading={removeMutation.isPending}
        onPress={() => removeMutation.mutate()}
      />
    </View>
  );
}
