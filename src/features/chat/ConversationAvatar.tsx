import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Conversation } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';

const PAIRED_AVATAR_RATIO = 0.66;

interface ConversationAvatarProps {
  conversation: Conversation;
  size: number;
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps): ReactNode {
  const [firstMember, secondMember] = conversation.members;
  if (!conversation.group) return <Avatar uri={firstMember?.avatarUrl} size={size} />;
  if (!firstMember || !secondMember) {
    return <Avatar uri={undefined} size={size} fallbackIcon="people" />;
  }

  const pairedSize = Math.round(size * PAIRED_AVATAR_RATIO);
  return (
    <View style={{ width: size, height: size }}>
      <Avatar uri={firstMember.avatarUrl} size={pairedSize} />
      <View className="absolute -bottom-0.5 -right-0.5 rounded-full border-2 border-background">
        <Avatar uri={secondMember.avatarUrl} size={pairedSize} />
      </View>
    </View>
  );
}
