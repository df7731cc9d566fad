import { useLayoutEffect, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ProfileTab } from '@/api/generated/types.gen';

import { PROFILE_TABS } from './ProfileTabs';

const ACTIVATION_DISTANCE_PT = 20;
const MAX_VERTICAL_DRIFT_PT = 14;
const SWITCH_DISTANCE_PT = 90;
/** A release counts as having moved on at its velocity for this long. */
const PROJECTION_SECONDS = 0.12;
const ENTRY_OFFSET_PT = 120;
/** The left edge belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH_PT = 32;
const TIMING_CONFIG = { duration: 180 };

interface TabSwipe {
  gesture: PanGesture;
  /** Moves a tab's content with the finger, and slides the next tab's content in. */
  contentStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

export function useTabSwipe(tab: ProfileTab, onChange: (tab: ProfileTab) => void): TabSwipe {
  const tabIndex = PROFILE_TABS.findIndex(({ value }) => value === tab);
  const previousTab = PROFILE_TABS[tabIndex - 1]?.value;
  const nextTab = PROFILE_TABS[tabIndex + 1]?.value;
  const translateX = useSharedValue(0);
  const shownIndexRef = useRef(tabIndex);

  useLayoutEffect(() => {
    translateX.set(Math.sign(tabIndex - shownIndexRef.current) * ENTRY_OFFSET_PT);
    translateX.set(withTiming(0, TIMING_CONFIG));
    shownIndexRef.current = tabIndex;
  }, [tabIndex, translateX]);

  const gesture = Gesture.Pan()
    .hitSlop({ left: -BACK_GESTURE_WIDTH_PT })
    // On the first tab, a swipe to the right is left to the stack.
    .activeOffsetX(
      previousTab ? [-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT] : -ACTIVATION_DISTANCE_PT,
    )
    .failOffsetY([-MAX_VERTICAL_DRIFT_PT, MAX_VERTICAL_DRIFT_PT])
    .onUpdate(({ translationX }) => {
      'worklet';
      translateX.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const targetTab = distance < 0 ? nextTab : previousTab;
      if (isCompleted && targetTab && Math.abs(distance) >= SWITCH_DISTANCE_PT) {
        scheduleOnRN(onChange, targetTab);
      } else {
        translateX.set(withTiming(0, TIMING_CONFIG));
      }
    });

  const contentStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: translateX.get() }],
  }));
  return { gesture, contentStyle };
}
