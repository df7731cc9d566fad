import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useLayoutMode } from '@/hooks/useLayoutMode';

import { TabBar } from './TabBar';

export function TabsLayout({ unreadChatCount }: { unreadChatCount: number }): ReactNode {
  const tabBarPosition = useLayoutMode() === 'compact' ? 'bottom' : 'left';

  return (
    <Tabs
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={(props) => <TabBar {...props} unreadChatCount={unreadChatCount} />}
    />
  );
}
