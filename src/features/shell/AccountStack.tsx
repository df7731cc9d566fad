import { Stack } from 'expo-router';
import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';

// Both kinds stay inside the app's own view hierarchy, so that toasts and dialogs cover them.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
const OVERLAY_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'fade',
  presentation: 'containedTransparentModal',
  contentStyle: { backgroundColor: 'transparent' },
};

/** The tabs, and the routes that cover them: `(modal)` is opaque and `(overlay)` transparent. */
export function AccountStack(): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) =>
        route.name.startsWith('(overlay)') ? OVERLAY_OPTIONS : MODAL_OPTIONS
      }
    />
  );
}
