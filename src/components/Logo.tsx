import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 56 56" aria-hidden>
      <Path
        d="M16 0h21l19 19v21c0 9-7 16-16 16H5c-3 0-5-2-5-5V16C0 7 7 0 16 0z"
        fill={colors.accent}
      />
      <Path d="M37 0l19 19H44c-4 0-7-3-7-7z" fill="#003A4D" fillOpacity={0.6} />
      <Path d="M14 29h27M14 40h16" stroke="#FFFFFF" strokeWidth={5.5} strokeLinecap="round" />
    </Svg>
  );
}
