import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TabsProps } from './ChipTabs';
import { Pressable } from './Pressable';
import { Text } from './Text';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-field bg-control"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow p-[3px]"
          >
            <View
              className={`grow items-center justify-center rounded-[10px] border px-2 py-1 ${isSelected ? 'border-border bg-background' : 'border-transparent'}`}
            >
              <Text
                variant="small"
                weight={isSelected ? 'extrabold' : 'bold'}
                tone={isSelected ? 'default' : 'muted'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
