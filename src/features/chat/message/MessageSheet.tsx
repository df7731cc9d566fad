import type { ReactNode } from 'react';

import type { ChatMessage, Conversation } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { MenuRow } from '@/components/MenuRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { waitForModalDismissal } from '@/components/waitForModalDismissal';
import { useServerTime } from '@/hooks/useServerTime';
import { formatClockTime, formatDay } from '@/utils/formatTime';

import { describeMessageContent } from './describeMessage';
import { buildMessageActions } from './messageActions';
import { ReactionPicker } from './ReactionPicker';
import { toggleReaction } from './reactions';

interface MessageSheetProps {
  conversation: Conversation;
  message: ChatMessage;
  onClose: () => void;
}

export function MessageSheet({ conversation, message, onClose }: MessageSheetProps): ReactNode {
  const scope = useAccountScope();
  const day = formatDay(message.sentAt, useServerTime());

  function closeAndRun(action: () => unknown): void {
    onClose();
    void waitForModalDismissal().then(action);
  }

  return (
    <Sheet title={`${day}, ${formatClockTime(message.sentAt)}`} onClose={onClose}>
      <Text variant="small" tone="muted" numberOfLines={2} className="mb-3 px-4">
        {describeMessageContent(message)}
      </Text>
      {!conversation.restriction && (
        <ReactionPicker
          message={message}
          onToggle={(value) =>
            closeAndRun(() => toggleReaction(scope, conversation.id, message, value))
          }
        />
      )}
      {buildMessageActions(scope, conversation.id, message).map(({ onPress, ...row }) => (
        <MenuRow key={row.label} {...row} trailing={null} onPress={() => closeAndRun(onPress)} />
      ))}
      <Button label="Cancel" variant="plain" size="large" onPress={onClose} />
    </Sheet>
  );
}
