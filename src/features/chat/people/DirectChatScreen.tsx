import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { openDirectChat } from '@/api/conversations';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { StackHeader } from '@/components/StackHeader';
import { navigateBack } from '@/navigation/navigateBack';

import { ChatScreenFrame } from '../ChatScreenFrame';
import { MessageListSkeleton } from '../conversation/MessageListSkeleton';
import { ConversationScreen } from '../ConversationScreen';
import { recordConversation } from '../live/liveChanges';

export function DirectChatScreen({ recipientDid }: { recipientDid: string }): ReactNode {
  const { api, did } = useAccountScope();
  const query = useQuery({
    queryKey: ['directChat', recipientDid],
    queryFn: async () => {
      const conversation = await openDirectChat(api, recipientDid);
      recordConversation(did, conversation.id, conversation);
      return conversation.id;
    },
  });
  if (query.data) return <ConversationScreen convoId={query.data} />;

  return (
    <ChatScreenFrame header={<StackHeader title="Chat" />}>
      {hasErrorCode(query.error, 'RECIPIENT_UNAVAILABLE') ? (
        <EmptyState
          icon="lock-closed-outline"
          title="This person can't be messaged"
          message="They may have turned messages off, or take them only from people they follow."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<MessageListSkeleton />} />
      )}
    </ChatScreenFrame>
  );
}
