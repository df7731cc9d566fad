import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Image } from '@/components/Image';
import { useTheme } from '@/theme/ThemeProvider';

export const BANNER_ASPECT_RATIO = 3;

interface ProfileBannerProps {
  uri: string | undefined;
  /** Extends the banner upward by this height, with a fade that keeps the status bar readable. */
  statusBarOverlap?: number;
}

export function ProfileBanner({ uri, statusBarOverlap = 0 }: ProfileBannerProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View>
      <LinearGradient
        colors={[`${colors.accent}99`, `${colors.accent}26`]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {uri ? <Image uri={uri} /> : null}
      <LinearGradient
        colors={[`${colors.background}B3`, `${colors.background}00`]}
        style={{ height: statusBarOverlap }}
      />
      <View style={{ aspectRatio: BANNER_ASPECT_RATIO }} />
    </View>
  );
}
