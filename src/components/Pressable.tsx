import type { ComponentProps, ReactNode } from 'react';
import { Pressable as NativePressable } from 'react-native';

const FEEDBACK_CLASSES = {
  fade: 'active:opacity-60',
  scale: 'active:opacity-80 motion-allowed:active:scale-[0.98]',
  highlight: 'active:bg-surfaceSubtle',
  none: '',
};

export interface PressableProps extends ComponentProps<typeof NativePressable> {
  feedback?: keyof typeof FEEDBACK_CLASSES;
}

export function Pressable({
  feedback = 'fade',
  className = '',
  ...props
}: PressableProps): ReactNode {
  return (
    <NativePressable
      role="button"
      className={`${FEEDBACK_CLASSES[feedback]} ${className}`}
      {...props}
    />
  );
}
