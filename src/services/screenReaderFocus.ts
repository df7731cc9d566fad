import { requireNativeView } from 'expo';
import type { ComponentType, ReactNode } from 'react';

export interface ScreenReaderFocusViewProps {
  /** Called when VoiceOver or TalkBack moves to an element among `children`. */
  onScreenReaderFocus: () => void;
  children: ReactNode;
}

/**
 * React Native's `onFocus` reports input focus only, so this view comes from the local Expo module
 * in `modules/screen-reader-focus`.
 */
export function loadScreenReaderFocusView(): ComponentType<ScreenReaderFocusViewProps> {
  return requireNativeView('ScreenReaderFocus');
}
