import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { ChatListScreen } from './ChatListScreen';

/** The chat list of the split layout, where a selection replaces the screen beside it. */
export function ChatListPane(): ReactNode {
  const { convoId } = useGlobalSearchParams<{ convoId?: string }>();
  const isDetailOpen = usePathname() !== '/chats';

  return (
    <ChatListScreen
      selectedConvoId={convoId}
      onOpenRoute={isDetailOpen ? router.replace : router.push}
    />
  );
}
