import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayoutMode } from '@/hooks/useLayoutMode';

interface TabStackProps {
  /** Shown beside the stack in the split layout, in which the stack starts with a placeholder. */
  listPane?: ReactNode;
}

/** The stack keeps its position in the tree, so a rotation keeps its screens and their state. */
export function TabStack({ listPane }: TabStackProps): ReactNode {
  const isSplit = useLayoutMode() === 'split';

  return (
    <View className="flex-1 flex-row">
      {isSplit && listPane ? (
        <View className="w-[44%] max-w-readable border-r border-border">{listPane}</View>
      ) : null}
      <View className="flex-1">
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    </View>
  );
}
