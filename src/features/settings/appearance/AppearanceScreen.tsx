import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';

import { AccentSwatches } from './AccentSwatches';
import { PreviewPost } from './PreviewPost';
import { TextSizeSlider } from './TextSizeSlider';
import { useSettingState } from '../useSettingState';

const THEME_MODES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

const DARK_STYLES = [
  { value: 'dim', label: 'Dim' },
  { value: 'black', label: 'Black' },
] as const;

export function AppearanceScreen(): ReactNode {
  const [themeMode, setThemeMode] = useSettingState('themeMode');
  const [darkStyle, setDarkStyle] = useSettingState('darkStyle');
  const [fullSizeImages, setFullSizeImages] = useSettingState('fullSizeImages');

  return (
    <ScrollScreen title="Appearance">
      <PreviewPost />
      <SectionLabel title="Theme" />
      <View className="gap-2.5 px-4">
        <SegmentedControl
          label="Theme"
          options={THEME_MODES}
          value={themeMode}
          onChange={setThemeMode}
        />
        <View className="flex-row items-center gap-3">
          <Text weight="extrabold" className="flex-1">
            Dark style
          </Text>
          <View className="min-w-[170px]">
            <SegmentedControl
              label="Dark style"
              options={DARK_STYLES}
              value={darkStyle}
              onChange={setDarkStyle}
            />
          </View>
        </View>
      </View>
      <AccentSwatches />
      <TextSizeSlider />
      <SectionLabel title="Images" />
      <SwitchRow
        label="Full-size image previews"
        description="Show single images in their own shape"
        value={fullSizeImages}
        onChange={setFullSizeImages}
      />
    </ScrollScreen>
  );
}
