import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme/ThemeProvider';

import { getToneColor } from './tone';
import type { Tone } from './tone';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ name, size = 22, tone = 'default' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={getToneColor(tone, colors)} aria-hidden />;
}
