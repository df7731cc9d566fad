import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/components/CountBadge';
import { Pressable } from '@/components/Pressable';
import type { PressableProps } from '@/components/Pressable';

interface TabButtonProps extends PressableProps {
  label: string;
  isSelected: boolean;
  unreadCount?: number;
  children: ReactNode;
}

export function TabButton({
  label,
  isSelected,
  unreadCount = 0,
  children,
  ...props
}: TabButtonProps): ReactNode {
  return (
    <Pressable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      accessibilityState={{ selected: isSelected }}
      className="flex-1 items-center justify-center"
      {...props}
    >
      <View>
        {children}
        <CountBadge
          count={unreadCount}
          className="absolute -top-2.5 left-3.5 border-2 border-surfaceSubtle"
        />
      </View>
    </Pressable>
  );
}
