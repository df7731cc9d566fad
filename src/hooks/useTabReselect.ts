import { useScrollToTop } from 'expo-router';
import { useImperativeHandle, useRef } from 'react';

/** Calls `onReselect` when the user presses the selected tab while it shows its first screen. */
export function useTabReselect(onReselect: () => void): void {
  const targetRef = useRef<{ scrollToTop: () => void }>(null);
  useImperativeHandle(targetRef, () => ({ scrollToTop: onReselect }));
  useScrollToTop(targetRef);
}
