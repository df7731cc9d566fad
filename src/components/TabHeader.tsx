import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The large header of a tab's first screen. */
export function TabHeader({ title, leading, trailing }: TabHeaderProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-3 pl-4 pr-3.5">
      {leading}
      <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      <View className="flex-row gap-1.5">{trailing}</View>
    </View>
  );
}
