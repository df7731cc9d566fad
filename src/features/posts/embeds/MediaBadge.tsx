import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

export function MediaBadge({ label }: { label: string }): ReactNode {
  return (
    <View className="absolute bottom-2 left-2 rounded-lg bg-scrim px-2 py-0.5">
      <Text variant="badge" tone="onMedia">
        {label}
      </Text>
    </View>
  );
}
