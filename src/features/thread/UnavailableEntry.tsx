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

/** Its icon takes the position of a parent's avatar, on the line that joins the posts. */
export function UnavailableParent({ entry }: UnavailableEntryProps): ReactNode {
  const { icon, message } = NOTICES[entry.reason];

  return (
    <View className="grow flex-row gap-3.5 pb-2 pl-5 pr-4 pt-3.5">
      <View className="h-9 w-9 items-center justify-center rounded-full bg-control">
        <Icon name={icon} size={18} tone="muted" />
      </View>
      <View className="flex-1 justify-center rounded-card bg-control px-4 py-3">
        <Text variant="small" weight="bold" tone="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}

export function UnavailableReply({ entry }: UnavailableEntryProps): ReactNode {
  const { icon, message } = NOTICES[entry.reason];

  return (
    <View className="min-h-12 flex-row items-center gap-2.5 pl-4 pr-3">
      <Icon name={icon} size={19} tone="muted" />
      <Text variant="small" weight="bold" tone="muted" className="flex-1 py-2">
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
