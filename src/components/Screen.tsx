import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  header?: ReactNode;
  /** The safe-area edges to pad. The tab bar pads the bottom of the screens that show it. */
  edges?: ('top' | 'bottom')[];
  children: ReactNode;
}

/** The frame of every screen: safe areas, the Offline banner, and a readable width on tablets. */
export function Screen({ header, edges = ['top'], children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      style={{
        paddingTop: edges.includes('top') ? insets.top : 0,
        paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <OfflineBanner />
      <View className="w-full max-w-readable flex-1 self-center">
        {/* The edges lie outside the column, so they show only on a wider screen. */}
        <View className="pointer-events-none absolute -inset-x-px inset-y-0 border-x border-border" />
        {header}
        {children}
      </View>
    </View>
  );
}
