import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Invite } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { EmbedCard } from '@/features/posts/embeds/EmbedCard';
import { getInviteRoute } from '@/navigation/routes';
import { formatQuantity } from '@/utils/formatCount';

import { describeInvite, INVALID_INVITE_TEXT } from './describeInvite';

export function InviteCard({ invite }: { invite: Invite }): ReactNode {
  const isInvalid = invite.state === 'invalid';

  return (
    <EmbedCard
      label={describeInvite(invite)}
      isInert={isInvalid}
      onPress={() => router.push(getInviteRoute(invite.code))}
      className="w-full flex-row items-center gap-3 p-3"
    >
      <Avatar uri={undefined} size={44} fallbackIcon="people" />
      <View className="flex-1 items-start">
        <Text weight="extrabold" numberOfLines={2}>
          {isInvalid ? 'Group invite' : invite.name}
        </Text>
        <Text variant="small" tone="muted">
          {isInvalid
            ? INVALID_INVITE_TEXT
            : `Group invite · ${formatQuantity(invite.memberCount, 'member')}`}
        </Text>
      </View>
    </EmbedCard>
  );
}
