import type { ReactNode } from 'react';

import { useUnreadChatCount } from '@/features/chat/useUnreadChatCount';
import { TabsLayout } from '@/features/shell/TabsLayout';

export const unstable_settings = { anchor: '(home)' };

export default function TabsRoute(): ReactNode {
  return <TabsLayout unreadChatCount={useUnreadChatCount()} />;
}
