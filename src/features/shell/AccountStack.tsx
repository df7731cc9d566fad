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
  // A sheet animates itself. On iOS a transition would also block touches after it has closed.
  animation: 'none',
  presentation: 'containedTransparentModal',
  contentStyle: { backgroundColor: 'transparent' },
};

const FADING_ROUTE_NAMES = ['(overlay)/viewer', '(overlay)/share'];

function getScreenOptions(routeName: string): NativeStackNavigationOptions {
  if (FADING_ROUTE_NAMES.includes(routeName)) return { ...OVERLAY_OPTIONS, animation: 'fade' };
  return routeName.startsWith('(overlay)') ? OVERLAY_OPTIONS : MODAL_OPTIONS;
}

/** The tabs, and the routes that cover them: `(modal)` is opaque and `(overlay)` transparent. */
export function AccountStack(): ReactNode {
  return <Stack screenOptions={({ route }) => getScreenOptions(route.name)} />;
}
