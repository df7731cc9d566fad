import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ScreenReaderFocusViewProps } from '@/services/screenReaderFocus';

/** A browser reports only DOM focus, which bubbles up from the children. */
export function BrowserScreenReaderFocusView({
  onScreenReaderFocus,
  children,
}: ScreenReaderFocusViewProps): ReactNode {
  return <View onFocus={onScreenReaderFocus}>{children}</View>;
}
