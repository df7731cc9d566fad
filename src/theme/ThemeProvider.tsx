import { colorScheme, vars } from 'nativewind';
import { createContext, use, useEffect } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';

import { useActiveDid } from '@/auth/accounts';
import { getSettingsStore } from '@/storage/settings';

import { createPalette } from './palette';
import type { Palette } from './palette';

/** Owns a settings store that is never written, and so holds the defaults. */
const SIGNED_OUT_OWNER = 'signedOut';

interface Theme {
  colors: Palette;
  isDark: boolean;
  textScale: number;
}

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider');
  return theme;
}

/** Defines the variables behind the theme's class names. A `Modal` needs one of its own. */
export function ThemeRoot({ children }: PropsWithChildren): ReactNode {
  const { colors, textScale } = useTheme();

  return (
    <View className="flex-1" style={vars({ ...colors, 'text-scale': textScale })}>
      {children}
    </View>
  );
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const settingsStore = getSettingsStore(useActiveDid() ?? SIGNED_OUT_OWNER);
  const { themeMode, darkStyle, accentHex, textScale } = useStore(settingsStore);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  const colors = createPalette(isDark ? darkStyle : 'light', accentHex);

  // Pickers, share sheets and Android's navigation bar follow the native colour scheme.
  useEffect(() => colorScheme.set(themeMode), [themeMode]);

  return (
    <ThemeContext value={{ colors, isDark, textScale }}>
      <ThemeRoot>{children}</ThemeRoot>
    </ThemeContext>
  );
}
