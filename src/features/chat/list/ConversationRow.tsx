import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Conversation } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { joinPhrases } from '@/features/posts/accessibility/describePost';
import { useServerTime } from '@/hooks/useServerTime';
import { getChatOutboxStore } from '@/storage/chatOutbox';
import { formatQuantity } from '@/utils/formatCount';
import { formatTimeOrDay } from '@/utils/formatTime';

import { ConversationAvatar } from '../ConversationAvatar';
import { useChatDraft } from '../useChatDraft';

interface ConversationRowProps {
  conversation: Conversation;
  isSelected?: boolean;
  onPress: (conversation: Conversation) => void;
  onShowMenu?: (conversation: Conversation) => void;
}

/** What the user has yet to send takes the place of the last message. */
function useUnsentPreview(convoId: string): string | undefined {
  const draftText = useChatDraft(convoId)?.text.trim();
  const hasFailedMessage = useStore(getChatOutboxStore(useAccountScope().did), ({ messages }) =>
    messages.some((message) => message.convoId === convoId && message.state === 'failed'),
  );
  if (hasFailedMessage) return 'Message not sent';
  return draftText ? `Draft: ${draftText}` : undefined;
}

export function ConversationRow({
  conversation,
  isSelected = false,
  onPress,
  onShowMenu,
}: ConversationRowProps): ReactNode {
  const { id, name, unreadCount, isMuted, updatedAt } = conversation;
  const nowMs = useServerTime();
  const time = updatedAt && formatTimeOrDay(updatedAt, nowMs);
  const isUnread = unreadCount > 0;
  const unsentPreview = useUnsentPreview(id);
  const preview = isUnread ? conversation.preview : (unsentPreview ?? conversation.preview);

  return (
    <Pressable
      aria-label={joinPhrases([
        name,
        isSelected && 'Open',
        isUnread && formatQuantity(unreadCount, 'unread message'),
        preview,
        time,
        isMuted && 'Muted',
      ])}
      accessibilityActions={onShowMenu && [{ name: 'showMenu', label: 'Chat options' }]}
      onAccessibilityAction={() => onShowMenu?.(conversation)}
      feedback="highlight"
      onPress={() => onPress(conversation)}
      onLongPress={onShowMenu && (() => onShowMenu(conversation))}
      className={`flex-row items-center gap-3 px-4 py-2.5 ${isSelected ? 'bg-accentTint' : 'bg-background'}`}
    >
      {isSelected && <View className="absolute inset-y-0 left-0 w-1 bg-accent" />}
      <ConversationAvatar conversation={conversation} size={56} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text weight="extrabold" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {isMuted && <Icon name="notifications-off-outline" size={15} tone="muted" />}
          <Text variant="caption" tone="muted" className="ml-auto pl-1.5">
            {time}
          </Text>
        </View>
        <View className="flex-row items-center justify-between gap-3">
          <Text
            variant="small"
            weight={isUnread ? 'bold' : 'medium'}
            tone={isUnread ? 'default' : 'muted'}
            numberOfLines={1}
            className="shrink"
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
}
