import type { ReactNode } from 'react';

import type { ChatMessage, Conversation } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { SheetActionRows } from '@/components/SheetActionRows';
import { Text } from '@/components/Text';
import { useServerTime } from '@/hooks/useServerTime';

import { describeMessageContent, formatSentTime } from './describeMessage';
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
  const title = formatSentTime(message.sentAt, useServerTime());

  function handleToggle(value: string): void {
    onClose();
    void toggleReaction(scope, conversation.id, message, value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="small" tone="muted" numberOfLines={2} className="mb-3 px-4">
        {message.text || describeMessageContent(message)}
      </Text>
      {!conversation.restriction && <ReactionPicker message={message} onToggle={handleToggle} />}
      <SheetActionRows
        actions={buildMessageActions(scope, conversation.id, message)}
        onClose={onClose}
      />
      <Button label="Cancel" variant="plain" size="large" onPress={onClose} />
    </Sheet>
  );
}
