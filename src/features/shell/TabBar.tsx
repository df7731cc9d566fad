import { router, usePathname } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentAccount } from '@/auth/AccountScope';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { getComposerRoute } from '@/navigation/routes';

import { TabButton } from './TabButton';

/** Screens that use the whole height. They pad the bottom safe area themselves. */
const FULL_HEIGHT_PATH_PATTERN = /^\/(thread|messages|settings|saved|catch-up)\b/;

const ICON_TABS = {
  '(home)': { label: 'Home', icon: 'home' },
  '(explore)': { label: 'Explore', icon: 'search' },
  '(notifications)': { label: 'Notifications', icon: 'notifications' },
  '(chats)': { label: 'Chats', icon: 'chatbubbles' },
} as const;

function openAccountsSheet(): void {
  router.push('/accounts');
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { avatarUrl } = useCurrentAccount();
  const selectedName = state.routes[state.index]?.name;
  if (FULL_HEIGHT_PATH_PATTERN.test(usePathname())) return null;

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
    <View
      role="navigation"
      aria-label="Tabs"
      className="border-t border-border bg-surfaceSubtle"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-readable flex-row items-center self-center px-2">
        {renderIconTab('(home)')}
        {renderIconTab('(explore)')}
        <IconButton
          variant="primary"
          icon="add"
          label="New post"
          onPress={() => router.push(getComposerRoute())}
          className="mx-3"
        />
        {renderIconTab('(notifications)')}
        {renderIconTab('(chats)')}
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
      </View>
    </View>
  );
}
