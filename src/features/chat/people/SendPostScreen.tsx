import type { ReactNode } from 'react';

import type { Conversation } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { StackHeader } from '@/components/StackHeader';
import { updateChatDraft } from '@/storage/chatDrafts';

import { closeAndOpenConversation } from '../chatRoutes';
import { ChatScreenFrame } from '../ChatScreenFrame';
import { RecipientPicker } from './RecipientPicker';
import { ConversationRow } from '../list/ConversationRow';
import { filterConversations } from '../list/filterConversations';
import { useConversations } from '../list/useConversations';

const MAX_LISTED_CONVERSATIONS = 8;

/** Opens the picked chat with the post attached to its input. */
export function SendPostScreen({ postUri }: { postUri: string }): ReactNode {
  const { did } = useAccountScope();
  const { conversations } = useConversations('accepted');

  function attachPost(conversation: Conversation): void {
    updateChatDraft(did, conversation.id, { postUri });
    closeAndOpenConversation(conversation);
  }

  function renderConversations(searchText: string): ReactNode {
    return filterConversations(conversations, searchText)
      .filter(({ restriction }) => !restriction)
      .slice(0, MAX_LISTED_CONVERSATIONS)
      .map((conversation) => (
        <ConversationRow key={conversation.id} conversation={conversation} onPress={attachPost} />
      ));
  }

  return (
    <ChatScreenFrame header={<StackHeader isModal title="Send in a chat" />}>
      <RecipientPicker renderHeader={renderConversations} onPick={attachPost} />
    </ChatScreenFrame>
  );
}
