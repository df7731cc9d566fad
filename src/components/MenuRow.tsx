import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Pressable } from './Pressable';
import type { PressableProps } from './Pressable';
import { Text } from './Text';

export interface MenuRowProps extends PressableProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Defaults to a chevron; pass null for a row that opens no screen. */
  trailing?: ReactNode;
}

export function MenuRow({
  label,
  description,
  icon,
  isDestructive,
  trailing,
  ...props
}: MenuRowProps): ReactNode {
  const tone = isDestructive ? 'danger' : 'default';

  return (
    <Pressable
      feedback="highlight"
      className={`min-h-14 flex-row items-center gap-3.5 px-4 py-2 ${props.disabled ? 'opacity-50' : ''}`}
      {...props}
    >
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-control">
          <Icon name={icon} size={20} tone={tone} />
        </View>
      )}
      <View className="flex-1 items-start">
        <Text weight="extrabold" tone={tone}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" weight="medium" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? <Icon name="chevron-forward" size={18} tone="muted" /> : trailing}
    </Pressable>
  );
}
