import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getUnreadNotificationCountQueryOptions } from '@/api/notifications';
import { useAccountScope, useCurrentAccount } from '@/auth/AccountScope';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { getComposerRoute } from '@/navigation/routes';

import { TabBarFrame } from './TabBarFrame';
import { TabButton } from './TabButton';

const ICON_TABS = {
  '(home)': { label: 'Home', icon: 'home' },
  '(explore)': { label: 'Explore', icon: 'search' },
  '(notifications)': { label: 'Notifications', icon: 'notifications' },
  '(chats)': { label: 'Chats', icon: 'chatbubbles' },
} as const;

function openAccountsSheet(): void {
  router.push('/accounts');
}

interface TabBarProps extends BottomTabBarProps {
  unreadChatCount: number;
}

export function TabBar({ state, navigation, insets, unreadChatCount }: TabBarProps): ReactNode {
  const { avatarUrl } = useCurrentAccount();
  const { api } = useAccountScope();
  const notificationCount = useQuery(getUnreadNotificationCountQueryOptions(api)).data;
  const selectedRoute = state.routes[state.index];
  const selectedName = selectedRoute?.name;

  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // The selected tab's stack answers this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== selectedName) navigation.navigate(name);
  }

  function renderIconTab(name: keyof typeof ICON_TABS, unreadCount?: number): ReactNode {
    const { label, icon } = ICON_TABS[name];
    const isSelected = name === selectedName;
    return (
      <TabButton
        label={label}
        isSelected={isSelected}
        unreadCount={unreadCount}
        onPress={() => selectTab(name)}
      >
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={26}
          tone={isSelected ? 'accent' : 'muted'}
        />
      </TabButton>
    );
  }

  return (
    <TabBarFrame
      routeName={selectedRoute && getFocusedRouteNameFromRoute(selectedRoute)}
      insets={insets}
    >
      {renderIconTab('(home)')}
      {renderIconTab('(explore)')}
      <View className="flex-1 items-center justify-center">
        <IconButton
          variant="primary"
          icon="add"
          label="New post"
          onPress={() => router.push(getComposerRoute())}
        />
      </View>
      {renderIconTab('(notifications)', notificationCount)}
      {renderIconTab('(chats)', unreadChatCount)}
      <TabButton
        label="Profile"
        isSelected={selectedName === '(me)'}
        onPress={() => selectTab('(me)')}
        onLongPress={openAccountsSheet}
        accessibilityActions={[{ name: 'switchAccount', label: 'Switch account' }]}
        onAccessibilityAction={openAccountsSheet}
      >
        <View
          className={`rounded-full border-2 p-0.5 ${selectedName === '(me)' ? 'border-accentText' : 'border-transparent'}`}
        >
          <Avatar uri={avatarUrl} size={27} />
        </View>
      </TabButton>
    </TabBarFrame>
  );
}
