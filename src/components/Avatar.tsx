import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Image } from './Image';

interface AvatarProps {
  uri: string | undefined;
  size?: number;
  /** Feeds and lists are square; people are round. */
  shape?: 'round' | 'square';
  fallbackIcon?: IconName;
}

export function Avatar({
  uri,
  size = 40,
  shape = 'round',
  fallbackIcon = 'person',
}: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const style = {
    width: size,
    height: size,
    borderRadius: shape === 'round' ? size / 2 : size / 4,
    backgroundColor: colors.accentTint,
  };
  if (uri) return <Image uri={uri} transition={0} style={style} />;

  return (
    <View className="items-center justify-center" style={style}>
      <Icon name={fallbackIcon} size={size / 2} tone="accent" />
    </View>
  );
}
