import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/hooks/useIsOnline';

/** The height of the status bar above a profile's banner. Offline, the banner starts lower. */
export function useStatusBarOverlap(): number {
  const insets = useSafeAreaInsets();
  return useIsOnline() ? insets.top : 0;
}
