import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface InfoRowProps {
  icon: IconName;
  label: string;
  description: string;
}

/** States a fact. Unlike a `MenuRow`, it cannot be pressed. */
export function InfoRow({ icon, label, description }: InfoRowProps): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3.5 px-4 py-2">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-accentTint">
        <Icon name={icon} size={20} tone="accent" />
      </View>
      <View className="flex-1">
        <Text weight="extrabold">{label}</Text>
        <Text variant="caption" weight="medium" tone="muted">
          {description}
        </Text>
      </View>
    </View>
  );
}
