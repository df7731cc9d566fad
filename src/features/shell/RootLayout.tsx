import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ActionSheetHost } from '@/components/ActionSheetHost';
import { DialogHost } from '@/components/DialogHost';
import { ToastHost } from '@/components/ToastHost';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';

function RootStack(): ReactNode {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <NavigationThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(account)" options={{ animation: 'fade' }} />
      </Stack>
    </NavigationThemeProvider>
  );
}

export function RootLayout(): ReactNode {
  // The stored timeline is part of the first render, so the restore is complete at this point.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <ThemeProvider>
          <RootStack />
          <ActionSheetHost />
          <DialogHost />
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
