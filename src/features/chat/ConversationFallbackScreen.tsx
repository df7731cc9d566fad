import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { StackHeader } from '@/components/StackHeader';
import { navigateBack } from '@/navigation/navigateBack';

import { ChatScreenFrame } from './ChatScreenFrame';
import { MessageListSkeleton } from './conversation/MessageListSkeleton';
import type { ConversationState } from './useConversation';

/** Stands in for any screen whose conversation is loading, failed to load or is gone. */
export function ConversationFallbackScreen({ state }: { state: ConversationState }): ReactNode {
  return (
    <ChatScreenFrame header={<StackHeader title="Chat" />}>
      {state.isUnavailable ? (
        <EmptyState
          icon="chatbubbles-outline"
          title="This chat isn't available"
          message="You may have left it or been removed from it."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryFallback query={state.query} skeleton={<MessageListSkeleton />} />
      )}
    </ChatScreenFrame>
  );
}
