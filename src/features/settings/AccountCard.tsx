import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentAccount } from '@/auth/AccountScope';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

export function AccountCard(): ReactNode {
  const { avatarUrl, handle } = useCurrentAccount();

  return (
    <Pressable
      feedback="scale"
      onPress={() => router.push('/accounts')}
      className="mx-4 mt-4 flex-row items-center gap-3 rounded-card bg-accentTint p-3"
    >
      <Avatar uri={avatarUrl} size={48} />
      <View className="flex-1">
        <Text weight="extrabold">Accounts</Text>
        <Text variant="caption" weight="medium" tone="muted" numberOfLines={2}>
          Signed in as @{handle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Pressable>
  );
}
