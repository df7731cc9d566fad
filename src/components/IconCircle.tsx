import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import type { Tone } from './tone';

const SIZES = {
  small: { sizeClass: 'h-10 w-10', iconSize: 20 },
  medium: { sizeClass: 'h-16 w-16', iconSize: 30 },
  large: { sizeClass: 'h-[88px] w-[88px]', iconSize: 40 },
};

interface IconCircleProps {
  icon: IconName;
  size?: keyof typeof SIZES;
  tone?: Tone;
  /** Gives the background. */
  className: string;
}

export function IconCircle({
  icon,
  size = 'small',
  tone = 'accent',
  className,
}: IconCircleProps): ReactNode {
  const { sizeClass, iconSize } = SIZES[size];

  return (
    <View className={`items-center justify-center rounded-full ${sizeClass} ${className}`}>
      <Icon name={icon} size={iconSize} tone={tone} />
    </View>
  );
}
