import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

import { useConversations } from './useConversations';

function describeRequests(requestCount: number, hasMore: boolean): string {
  if (hasMore) return `${requestCount}+ people want to chat`;
  return requestCount === 1 ? '1 person wants to chat' : `${requestCount} people want to chat`;
}

export function ChatRequestsRow({ onPress }: { onPress: () => void }): ReactNode {
  const { query, conversations } = useConversations('request');
  if (conversations.length === 0) return null;

  return (
    <Pressable
      feedback="highlight"
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5"
    >
      <Avatar uri={undefined} size={56} fallbackIcon="mail-unread-outline" />
      <View className="flex-1">
        <Text weight="extrabold">Requests</Text>
        <Text variant="small" tone="muted">
          {describeRequests(conversations.length, query.hasNextPage)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Pressable>
  );
}
