import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Actor } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

import { openProfile } from './actions/openProfile';

export function RepostIndicator({ reposter }: { reposter: Actor }): ReactNode {
  const { did } = useAccountScope();

  return (
    <Pressable
      role="link"
      onPress={() => openProfile(reposter.did)}
      className="-mb-1.5 -mt-2.5 min-h-11 max-w-full flex-row items-center gap-1 self-start"
    >
      <Icon name="repeat" size={17} tone="muted" />
      <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
        {reposter.did === did ? 'You' : reposter.displayName}
      </Text>
      <Text variant="caption" tone="muted" className="shrink-0">
        reposted
      </Text>
    </Pressable>
  );
}

export function PinnedIndicator(): ReactNode {
  return (
    <View className="flex-row items-center gap-1 pb-1.5 pt-0.5">
      <Icon name="pin" size={15} tone="muted" />
      <Text variant="caption" tone="muted">
        Pinned
      </Text>
    </View>
  );
}
