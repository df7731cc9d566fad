import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** Hidden from screen readers: the surrounding control's label states the count. */
export function CountBadge({ count, className = '' }: CountBadgeProps): ReactNode {
  if (count === 0) return null;

  return (
    <View
      aria-hidden
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5 ${className}`}
    >
      <Text variant="badge" tone="onAccent">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
