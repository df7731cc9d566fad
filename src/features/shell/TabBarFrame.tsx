import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/Logo';
import { useLayoutMode } from '@/hooks/useLayoutMode';

interface TabBarFrameProps {
  /** The name of the route on top of the selected tab's stack. */
  routeName: string | undefined;
  insets: EdgeInsets;
  children: ReactNode;
}

/** Screens that use the whole height. They pad the bottom safe area themselves. */
const FULL_HEIGHT_ROUTE_PATTERN = /^(thread|messages|settings|saved|catch-up)\b/;

/** Lays the tabs out as a bottom bar on a phone and as a rail on a tablet. */
export function TabBarFrame({ routeName = '', insets, children }: TabBarFrameProps): ReactNode {
  if (useLayoutMode() !== 'compact') {
    return (
      <View
        role="navigation"
        aria-label="Tabs"
        className="border-r border-border bg-surfaceSubtle"
        style={{ paddingTop: insets.top, paddingLeft: insets.left }}
      >
        <View className="h-14 items-center justify-center">
          <Logo size={30} />
        </View>
        <View className="mt-2 h-[372px] w-[84px] shrink">{children}</View>
      </View>
    );
  }
  if (FULL_HEIGHT_ROUTE_PATTERN.test(routeName)) return null;

  return (
    <View
      role="navigation"
      aria-label="Tabs"
      className="border-t border-border bg-surfaceSubtle"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="h-14 w-full max-w-readable flex-row self-center px-2">{children}</View>
    </View>
  );
}
