import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/Pressable';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '@/storage/settings';
import { useTheme } from '@/theme/ThemeProvider';

import { useSettingState } from '../useSettingState';

const MIN_PERCENT = MIN_TEXT_SCALE * 100;
const MAX_PERCENT = MAX_TEXT_SCALE * 100;
const STEP_PERCENT = 5;
const STEP_BUTTON_CLASS = 'min-h-11 w-11 items-center justify-center';

export function TextSizeSlider(): ReactNode {
  const { colors } = useTheme();
  const [textScale, setTextScale] = useSettingState('textScale');
  const percent = Math.round(textScale * 100);

  function setPercent(value: number): void {
    setTextScale(Math.min(Math.max(value, MIN_PERCENT), MAX_PERCENT) / 100);
  }

  return (
    <>
      <SectionLabel title="Text size" value={`${percent}%`} />
      <View className="-my-1 flex-row items-center">
        <Pressable
          aria-label="Smaller text"
          disabled={percent <= MIN_PERCENT}
          onPress={() => setPercent(percent - STEP_PERCENT)}
          className={STEP_BUTTON_CLASS}
        >
          <Text variant="caption" weight="extrabold">
            A
          </Text>
        </Pressable>
        <Slider
          accessibilityLabel="Text size"
          aria-valuemin={MIN_PERCENT}
          aria-valuemax={MAX_PERCENT}
          aria-valuenow={percent}
          accessibilityValue={{ text: `${percent}%` }}
          minimumValue={MIN_PERCENT}
          maximumValue={MAX_PERCENT}
          step={STEP_PERCENT}
          value={percent}
          onValueChange={setPercent}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accentText}
          style={{ flex: 1, height: 44 }}
        />
        <Pressable
          aria-label="Larger text"
          disabled={percent >= MAX_PERCENT}
          onPress={() => setPercent(percent + STEP_PERCENT)}
          className={STEP_BUTTON_CLASS}
        >
          <Text variant="title">A</Text>
        </Pressable>
      </View>
    </>
  );
}
