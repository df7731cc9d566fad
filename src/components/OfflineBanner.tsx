import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
  if (useIsOnline()) return null;

  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-foreground py-1.5"
    >
      <Icon name="cloud-offline-outline" size={17} tone="inverse" />
      <Text variant="caption" weight="extrabold" tone="inverse">
        Offline
      </Text>
    </View>
  );
}
