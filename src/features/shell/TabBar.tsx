import { usePathname } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';

import { TabButton } from './TabButton';

/** Screens that use the whole height. They pad the bottom safe area themselves. */
const FULL_HEIGHT_PATH_PATTERN = /^\/(thread|messages|settings|saved|catch-up)\b/;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const selectedName = state.routes[state.index]?.name;
  if (FULL_HEIGHT_PATH_PATTERN.test(usePathname())) return null;

  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // The selected tab's stack answers this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== selectedName) navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      aria-label="Tabs"
      className="border-t border-border bg-surfaceSubtle"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-readable flex-row self-center px-2">
        <TabButton
          label="Home"
          isSelected={selectedName === '(home)'}
          onPress={() => selectTab('(home)')}
        >
          <Icon name="home" size={26} tone="accent" />
        </TabButton>
      </View>
    </View>
  );
}
