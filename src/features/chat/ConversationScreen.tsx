import type { ReactNode } from 'react';

import { ChatScreenFrame } from './ChatScreenFrame';
import { ConversationFooter } from './conversation/ConversationFooter';
import { ConversationHeader } from './conversation/ConversationHeader';
import { JoinRequestsBanner } from './conversation/JoinRequestsBanner';
import { MessageHistory } from './conversation/MessageHistory';
import { ConversationFallbackScreen } from './ConversationFallbackScreen';
import { useConversation } from './useConversation';

export function ConversationScreen({ convoId }: { convoId: string }): ReactNode {
  const state = useConversation(convoId);
  const { conversation } = state;
  if (!conversation) return <ConversationFallbackScreen state={state} />;

  return (
    <ChatScreenFrame key={convoId} header={<ConversationHeader conversation={conversation} />}>
      <JoinRequestsBanner conversation={conversation} />
      <MessageHistory conversation={conversation} />
      <ConversationFooter conversation={conversation} />
    </ChatScreenFrame>
  );
}
