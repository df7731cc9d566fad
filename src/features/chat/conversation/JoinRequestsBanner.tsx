import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Conversation } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { formatQuantity } from '@/utils/formatCount';

import { getGroupRoute } from '../chatRoutes';

/** The network reports any larger number as 21. */
const MAX_EXACT_COUNT = 20;

export function JoinRequestsBanner({ conversation }: { conversation: Conversation }): ReactNode {
  const requestCount = conversation.group?.joinRequestCount;
  if (!requestCount) return null;

  return (
    <Pressable
      onPress={() => router.push(getGroupRoute('join-requests', conversation.id))}
      className="min-h-11 flex-row items-center gap-2.5 bg-accentTint px-4 py-1.5"
    >
      <Icon name="person-add-outline" size={18} tone="accent" />
      <Text variant="small" weight="extrabold" tone="accent" className="flex-1">
        {requestCount > MAX_EXACT_COUNT
          ? `${MAX_EXACT_COUNT}+ join requests`
          : formatQuantity(requestCount, 'join request')}
      </Text>
      <Icon name="chevron-forward" size={18} tone="accent" />
    </Pressable>
  );
}
