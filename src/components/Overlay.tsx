import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { ThemeRoot } from '@/theme/ThemeProvider';

interface OverlayProps {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window and holds screen reader focus while mounted. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);

  // UIKit refuses to present a `Modal` while a transparent route or another `Modal` is presented.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View collapsable={false} onAccessibilityEscape={onClose} className="flex-1">
          {children}
        </View>
      </FullWindowOverlay>
    );
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeRoot>{children}</ThemeRoot>
      </GestureHandlerRootView>
    </Modal>
  );
}
