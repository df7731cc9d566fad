import type { ReactNode } from 'react';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Pressable } from './Pressable';
import type { PressableProps } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { surfaceClass: 'bg-accent', tone: 'onAccent' },
  secondary: { surfaceClass: 'bg-control', tone: 'default' },
  destructive: { surfaceClass: 'bg-control', tone: 'danger' },
  plain: { surfaceClass: '', tone: 'muted' },
  link: { surfaceClass: '', tone: 'accent' },
} as const;

const SIZES = {
  large: { sizeClass: 'min-h-[52px] rounded-card px-5', textVariant: 'body' },
  medium: { sizeClass: 'min-h-11 rounded-full px-5', textVariant: 'small' },
  small: { sizeClass: 'min-h-9 rounded-full px-4', textVariant: 'small' },
  inline: { sizeClass: 'min-h-11 min-w-11', textVariant: 'small' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends PressableProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  disabled,
  className = '',
  ...props
}: ButtonProps): ReactNode {
  const { surfaceClass, tone } = VARIANTS[variant];
  const { sizeClass, textVariant } = SIZES[size];

  return (
    <Pressable
      feedback="scale"
      hitSlop={4}
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={`flex-row items-center justify-center gap-1.5 py-1 ${sizeClass} ${surfaceClass} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    >
      {isLoading && <Spinner tone={tone} />}
      {icon && !isLoading && <Icon name={icon} size={17} tone={tone} />}
      <Text variant={textVariant} weight="extrabold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
