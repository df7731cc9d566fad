import type { ReactNode } from 'react';

import { ChatListPane } from '@/features/chat/ChatListPane';
import { HomeScreen } from '@/features/feed/HomeScreen';
import { TabStack } from '@/features/shell/TabStack';

// Each tab's first screen stays below a screen that a link opens at launch.
export const unstable_settings = {
  home: { anchor: 'index' },
  explore: { anchor: 'explore' },
  notifications: { anchor: 'notifications' },
  chats: { anchor: 'chats' },
  me: { anchor: 'me' },
};

export default function TabStackLayout({ segment }: { segment: string }): ReactNode {
  if (segment === '(home)') return <TabStack listPane={<HomeScreen />} />;
  if (segment === '(chats)') return <TabStack listPane={<ChatListPane />} />;
  return <TabStack />;
}
