import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Conversation } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { navigateBack } from '@/navigation/navigateBack';
import { formatQuantity } from '@/utils/formatCount';

import { openConversationDetails } from '../chatRoutes';
import { ConversationAvatar } from '../ConversationAvatar';
import { useConversationMenu } from '../useConversationMenu';

function getSubtitle({ group, members: [recipient], isMuted }: Conversation): string {
  const subject = group
    ? formatQuantity(group.memberCount, 'member')
    : recipient && `@${recipient.handle}`;
  return [subject, isMuted && 'Muted'].filter(Boolean).join(' · ');
}

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const showMenu = useConversationMenu(navigateBack);

  return (
    <View className="min-h-14 flex-row items-center gap-2 border-b border-border px-3.5">
      <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
      <Pressable
        accessibilityHint={conversation.group ? 'Opens the group details' : 'Opens the profile'}
        onPress={() => openConversationDetails(conversation)}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 py-1"
      >
        <ConversationAvatar conversation={conversation} size={40} />
        <View className="flex-1 items-start">
          <Text role="heading" weight="extrabold" numberOfLines={1}>
            {conversation.name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {getSubtitle(conversation)}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="ellipsis-horizontal"
        label="Chat options"
        onPress={() => showMenu(conversation)}
      />
    </View>
  );
}
