import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { getToneColor } from './tone';
import type { Tone } from './tone';

export function Spinner({ tone = 'muted' }: { tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator color={getToneColor(tone, colors)} aria-label="Loading" />;
}
