import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import { TONE_CLASSES } from './tone';
import type { Tone } from './tone';

const WEIGHT_CLASSES = {
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

const VARIANTS = {
  display: { sizeClass: 'text-display', defaultWeight: 'extrabold' },
  title: { sizeClass: 'text-title', defaultWeight: 'extrabold' },
  large: { sizeClass: 'text-large', defaultWeight: 'medium' },
  heading: { sizeClass: 'text-heading', defaultWeight: 'extrabold' },
  body: { sizeClass: 'text-body', defaultWeight: 'medium' },
  small: { sizeClass: 'text-small', defaultWeight: 'medium' },
  caption: { sizeClass: 'text-caption', defaultWeight: 'semibold' },
  badge: { sizeClass: 'text-badge', defaultWeight: 'extrabold' },
} as const;

interface SpanProps extends NativeTextProps {
  tone?: Tone;
  weight?: keyof typeof WEIGHT_CLASSES;
}

export interface TextProps extends SpanProps {
  variant?: keyof typeof VARIANTS;
}

export function Text({
  variant = 'body',
  tone = 'default',
  weight,
  className = '',
  ...props
}: TextProps): ReactNode {
  const { sizeClass, defaultWeight } = VARIANTS[variant];
  const weightClass = WEIGHT_CLASSES[weight ?? defaultWeight];

  return (
    <NativeText
      className={`${sizeClass} ${weightClass} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}

/** A run inside a `Text`, which inherits its size. */
export function Span({
  tone = 'default',
  weight = 'medium',
  className = '',
  ...props
}: SpanProps): ReactNode {
  return (
    <NativeText
      className={`${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
