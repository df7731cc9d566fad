import { useEffect } from 'react';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';

const INITIAL_SCALE = 0.4;
const SPRING_CONFIG = { mass: 1, damping: 12, stiffness: 420 };

/** Animates when it mounts. Reanimated skips the spring under reduced motion. */
export function AnimatedLikeIcon(): ReactNode {
  const scale = useSharedValue(INITIAL_SCALE);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, SPRING_CONFIG));
  }, [scale]);

  return (
    <Animated.View style={style}>
      <Icon name="heart" tone="like" />
    </Animated.View>
  );
}
