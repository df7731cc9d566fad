import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Pressable } from './Pressable';
import type { PressableProps } from './Pressable';
import type { Tone } from './tone';

const VARIANTS = {
  filled: { surfaceClass: 'bg-control', defaultTone: 'default' },
  primary: { surfaceClass: 'bg-accent', defaultTone: 'onAccent' },
  onMedia: { surfaceClass: 'bg-scrim', defaultTone: 'onMedia' },
  plain: { surfaceClass: '', defaultTone: 'muted' },
} as const;

interface IconButtonProps extends PressableProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  variant = 'filled',
  tone,
  className = '',
  ...props
}: IconButtonProps): ReactNode {
  const { surfaceClass, defaultTone } = VARIANTS[variant];

  return (
    <Pressable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      <View className={`h-10 w-10 items-center justify-center rounded-full ${surfaceClass}`}>
        <Icon name={icon} size={21} tone={tone ?? defaultTone} />
      </View>
    </Pressable>
  );
}
