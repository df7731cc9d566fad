import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface ActionCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons, and any progress or error. */
  children: ReactNode;
}

/** Explains a screen's main action and holds its controls. */
export function ActionCard({ icon, title, message, children }: ActionCardProps): ReactNode {
  return (
    <View className="mx-4 mt-4 rounded-sheet bg-accentTint p-5">
      <IconCircle icon={icon} size="medium" className="self-center bg-background" />
      <Text role="heading" variant="large" weight="extrabold" className="mt-3 text-center">
        {title}
      </Text>
      <Text variant="small" tone="muted" className="mt-1 text-center">
        {message}
      </Text>
      <View className="mt-4 gap-2.5">{children}</View>
    </View>
  );
}
