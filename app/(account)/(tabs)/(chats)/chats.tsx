import type { ReactNode } from 'react';

import { ChatListScreen } from '@/features/chat/ChatListScreen';
import { ListOrPlaceholder } from '@/features/shell/ListOrPlaceholder';

export default function ChatsRoute(): ReactNode {
  return (
    <ListOrPlaceholder
      icon="chatbubbles-outline"
      title="Pick a chat"
      message="Its messages open here."
    >
      <ChatListScreen />
    </ListOrPlaceholder>
  );
}
