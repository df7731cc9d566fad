import { router, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getConversationRoute } from '@/navigation/routes';

import { ChatListScreen } from './ChatListScreen';

/** The chat list of the split layout, where a selection replaces the open chat. */
export function ChatListPane(): ReactNode {
  const { convoId } = useGlobalSearchParams<{ convoId?: string }>();

  function selectConversation({ id }: { id: string }): void {
    if (convoId) router.replace(getConversationRoute(id));
    else router.push(getConversationRoute(id));
  }

  return <ChatListScreen selectedConvoId={convoId} onSelect={selectConversation} />;
}
