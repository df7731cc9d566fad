import { Image as ExpoImage } from 'expo-image';
import type { ImageProps as ExpoImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const FADE_DURATION_MS = 150;

interface ImageProps extends Omit<ExpoImageProps, 'source' | 'className'> {
  uri: string;
}

/** Fills its parent, which reserves the space, unless `style` gives it a size. */
export function Image({ uri, alt = '', ...props }: ImageProps): ReactNode {
  return (
    <ExpoImage
      source={uri}
      recyclingKey={uri}
      accessibilityLabel={alt}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
