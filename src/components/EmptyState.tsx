import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center px-8 py-10">
      <IconCircle icon={icon} size="large" className="bg-accentTint" />
      <Text role="heading" variant="large" weight="extrabold" className="mt-4 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-1.5 max-w-80 text-center">
        {message}
      </Text>
      {action && <Button label={action.label} onPress={() => action.onPress()} className="mt-5" />}
    </View>
  );
}
