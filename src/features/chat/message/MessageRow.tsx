import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChatMessage } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Avatar } from '@/components/Avatar';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { buildCustomActionProps } from '@/features/posts/accessibility/buildCustomActions';
import type { CustomActions } from '@/features/posts/accessibility/buildCustomActions';
import { RecordEmbedView } from '@/features/posts/embeds/RecordEmbedView';
import { getFirstName } from '@/utils/getFirstName';

import { describeMessage, getSenderName } from './describeMessage';
import { buildContentActions, buildMessageActions } from './messageActions';
import { MessageBubble } from './MessageBubble';
import { ReactionBar } from './ReactionBar';
import { InviteCard } from '../invite/InviteCard';

/** The props that every row of a chat shares. */
export interface MessageRowContext {
  convoId: string;
  isGroup: boolean;
  onSelectMessage: (messageId: string) => void;
}

interface MessageRowProps extends MessageRowContext {
  message: ChatMessage;
  isRunStart: boolean;
  isRunEnd: boolean;
}

/** One screen reader stop. */
export function MessageRow({
  convoId,
  isGroup,
  onSelectMessage,
  message,
  isRunStart,
  isRunEnd,
}: MessageRowProps): ReactNode {
  const scope = useAccountScope();
  const { record, invite, replyToText } = message;
  const isOwn = message.senderDid === scope.did;
  const isSenderShown = isGroup && !isOwn;
  const hasReactions = message.reactions.length > 0;
  const selectMessage = (): void => onSelectMessage(message.id);
  const menuActions = buildMessageActions(scope, convoId, message);
  const actions: CustomActions = {
    React: selectMessage,
    ...buildContentActions(message),
    ...Object.fromEntries(menuActions.map(({ label, onPress }) => [label, onPress])),
  };

  return (
    <View
      className={`flex-row items-end gap-1.5 px-3 ${isOwn ? 'justify-end' : ''} ${isRunStart ? 'pt-2.5' : 'pt-1'}`}
    >
      {isSenderShown && (
        <View className={`w-7 ${hasReactions ? 'pb-[18px]' : ''}`}>
          {isRunEnd && <Avatar uri={message.sender?.avatarUrl} size={28} />}
        </View>
      )}
      <Pressable
        role="article"
        aria-label={describeMessage(message, scope.did)}
        {...buildCustomActionProps(actions)}
        onAccessibilityTap={selectMessage}
        onPress={selectMessage}
        onLongPress={selectMessage}
        hitSlop={2}
        className={record || invite ? 'w-4/5' : 'max-w-[80%]'}
      >
        <View
          accessibilityElementsHidden
          importantForAccessibility="no-hide-descendants"
          className={`gap-1 ${isOwn ? 'items-end' : 'items-start'}`}
        >
          {isSenderShown && isRunStart && (
            <Text variant="caption" tone="muted" numberOfLines={1} className="-mb-0.5 px-3">
              {getFirstName(getSenderName(message, scope.did))}
            </Text>
          )}
          {replyToText && (
            <Text variant="caption" tone="muted" numberOfLines={1} className="px-3">
              Replying to: {replyToText}
            </Text>
          )}
          {record && (
            <View className="w-full">
              <RecordEmbedView record={record} />
            </View>
          )}
          {invite && <InviteCard invite={invite} />}
          <MessageBubble segments={message.segments} variant={isOwn ? 'outgoing' : 'incoming'} />
          {hasReactions && <ReactionBar convoId={convoId} message={message} />}
        </View>
      </Pressable>
    </View>
  );
}
