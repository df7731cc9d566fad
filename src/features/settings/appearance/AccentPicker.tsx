import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';

import { parseAccentHex } from './parseAccentHex';
import { useSettingState } from '../useSettingState';

const PANEL_STYLE = { height: 200, borderRadius: 14 };
const HUE_SLIDER_STYLE = { marginTop: 12, borderRadius: 22 };

export function AccentPicker(): ReactNode {
  const [accentHex, setAccentHex] = useSettingState('accentHex');
  const { control, getValues, reset, setError } = useForm({ defaultValues: { code: accentHex } });

  function applyColor(text: string): void {
    const hex = parseAccentHex(text);
    if (!hex) {
      setError('code', { message: 'Enter a colour code such as #52BAD7.' });
      return;
    }
    setAccentHex(hex);
    reset({ code: hex });
  }

  function applyTypedColor(): void {
    applyColor(getValues('code'));
  }

  return (
    <View className="gap-4 p-4">
      <ColorPicker
        value={accentHex}
        onCompleteJS={({ hex }) => applyColor(hex)}
        sliderThickness={44}
        thumbSize={36}
        boundedThumb
        colorAnnouncementFormat="hex"
      >
        <Panel1 style={PANEL_STYLE} />
        <HueSlider style={HUE_SLIDER_STYLE} accessibilityLabel="Hue" />
      </ColorPicker>
      <FormField
        control={control}
        name="code"
        label="Colour code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={applyTypedColor}
        trailing={<Button label="Apply" size="small" onPress={applyTypedColor} className="mr-1" />}
      />
    </View>
  );
}
