import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function InlineError({ message }: { message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={17} tone="danger" />
      <Text variant="small" weight="bold" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
