import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';

import { openConversation } from '../chatRoutes';
import { ChatScreenFrame } from '../ChatScreenFrame';
import { ConversationList } from './ConversationList';
import { useConversations } from './useConversations';

export function ChatRequestsScreen(): ReactNode {
  const requests = useConversations('request');
  const hint = (
    <Text variant="small" tone="muted" className="px-4 pb-1 pt-3">
      Open a request to read it, then accept or decline. The sender isn’t told that you looked.
    </Text>
  );

  return (
    <ChatScreenFrame header={<StackHeader title="Requests" />}>
      <ConversationList
        {...requests}
        onSelect={openConversation}
        header={requests.conversations.length > 0 ? hint : undefined}
        emptyState={
          <EmptyState
            icon="mail-open-outline"
            title="No requests"
            message="Group invitations and messages from people you don't follow wait here."
          />
        }
      />
    </ChatScreenFrame>
  );
}
