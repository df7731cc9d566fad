import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { SectionLabel } from '@/components/SectionLabel';
import { Span, Text } from '@/components/Text';
import { ACCENT_PRESETS } from '@/theme/palette';

import { Swatch } from './Swatch';
import { useEntitlement } from '../purchase/useEntitlement';
import { useSettingState } from '../useSettingState';

const { Rose, Honey, Mint, Sky, Iris } = ACCENT_PRESETS;
const CUSTOM_SWATCH_GRADIENT = [Rose, Honey, Mint, Sky, Iris] as const;

function getCustomSwatchIcon(isSelected: boolean, isSupporter: boolean): IconName {
  if (isSelected) return 'checkmark';
  return isSupporter ? 'eyedrop' : 'lock-closed';
}

export function AccentSwatches(): ReactNode {
  const [accentHex, setAccentHex] = useSettingState('accentHex');
  const entitlement = useEntitlement();
  const isSupporter = entitlement.data?.active === true;
  const isCustom = !Object.values(ACCENT_PRESETS).includes(accentHex);

  function openCustomAccent(): void {
    router.push(isSupporter ? '/settings/accent' : '/settings/purchase');
  }

  return (
    <>
      <SectionLabel title="Accent colour" value={isCustom ? accentHex : undefined} />
      <View role="radiogroup" aria-label="Accent colour" className="flex-row flex-wrap px-3">
        {Object.entries(ACCENT_PRESETS).map(([name, hex]) => (
          <Swatch
            key={name}
            label={name}
            color={hex}
            isSelected={hex === accentHex}
            onPress={() => setAccentHex(hex)}
          >
            {hex === accentHex && <Icon name="checkmark" tone="onAccent" />}
          </Swatch>
        ))}
        <Swatch
          label={isSupporter ? 'Custom colour' : 'Custom colour, for supporters'}
          isSelected={isCustom}
          onPress={openCustomAccent}
        >
          <LinearGradient
            colors={CUSTOM_SWATCH_GRADIENT}
            start={[0, 0]}
            end={[1, 1]}
            style={StyleSheet.absoluteFill}
          />
          <Icon name={getCustomSwatchIcon(isCustom, isSupporter)} size={18} tone="onWarning" />
        </Swatch>
      </View>
      <Pressable
        role="link"
        onPress={openCustomAccent}
        className="-mb-2 min-h-11 justify-center px-4"
      >
        <Text variant="caption" weight="medium" tone="muted">
          Supporters can pick any colour.{' '}
          <Span weight="extrabold" tone="accent">
            {isSupporter ? 'Pick yours' : 'Learn more'}
          </Span>
        </Text>
      </Pressable>
    </>
  );
}
