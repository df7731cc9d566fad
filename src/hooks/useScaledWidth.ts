import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

/** The window's width in points, divided by the system's and the app's text scales. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * useTheme().textScale);
}
