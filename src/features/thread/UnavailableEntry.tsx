import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { UnavailableThreadEntry } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { navigateBack } from '@/navigation/navigateBack';
import { getThreadRoute } from '@/navigation/routes';

const NOTICES: Record<UnavailableThreadEntry['reason'], { icon: IconName; message: string }> = {
  deleted: { icon: 'trash-outline', message: 'This post has been deleted.' },
  blocked: { icon: 'ban-outline', message: 'This post is hidden by a block.' },
  moderated: { icon: 'shield-outline', message: 'This post is hidden by moderation.' },
  hiddenByAuthor: { icon: 'eye-off-outline', message: "The thread's author hid this reply." },
};

interface UnavailableEntryProps {
  entry: UnavailableThreadEntry;
}

/** Replaces a parent or a reply that cannot be shown. */
export function UnavailableEntry({ entry }: UnavailableEntryProps): ReactNode {
  const { icon, message } = NOTICES[entry.reason];

  return (
    <View className="min-h-14 flex-row items-center gap-2.5 px-4 py-1.5">
      <View className="mx-1 h-9 w-9 items-center justify-center rounded-full bg-control">
        <Icon name={icon} size={18} tone="muted" />
      </View>
      <Text variant="small" weight="bold" tone="muted" className="flex-1">
        {message}
      </Text>
      {entry.reason === 'hiddenByAuthor' && (
        <Button
          variant="link"
          size="inline"
          label="Show"
          onPress={() => router.push(getThreadRoute(entry.uri))}
        />
      )}
    </View>
  );
}

/** Replaces the whole thread when its focused post cannot be shown. */
export function UnavailableThread({ entry }: UnavailableEntryProps): ReactNode {
  return (
    <EmptyState
      {...NOTICES[entry.reason]}
      title="Post unavailable"
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
