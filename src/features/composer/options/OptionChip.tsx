import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

interface OptionChipProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Shows the current value of an option, and opens its panel. */
export function OptionChip({ icon, label, onPress }: OptionChipProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center self-start"
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-control px-3.5 py-[7px]">
        <Icon name={icon} size={17} tone="muted" />
        <Text variant="small" weight="bold" tone="muted" className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
