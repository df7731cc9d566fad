import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';

/** Keeps the previous chip partly visible beside the selected one. */
const SELECTED_CHIP_INSET_PT = 120;

export interface TabOption<Value> {
  value: Value;
  label: string;
}

export interface TabsProps<Value> {
  label: string;
  options: readonly TabOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<Value, number>());

  useEffect(() => {
    const chipOffset = chipOffsetsRef.current.get(value);
    if (chipOffset === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, chipOffset - SELECTED_CHIP_INSET_PT) });
  }, [value]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      className="shrink-0 grow-0"
    >
      <View role="tablist" aria-label={label} className="flex-row gap-2 px-4 pb-1.5">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={(event) =>
                chipOffsetsRef.current.set(option.value, event.nativeEvent.layout.x)
              }
              className="min-h-11 justify-center"
            >
              <View
                className={`rounded-full px-3.5 py-[7px] ${isSelected ? 'bg-foreground' : 'bg-control'}`}
              >
                <Text
                  variant="small"
                  weight={isSelected ? 'extrabold' : 'bold'}
                  tone={isSelected ? 'inverse' : 'muted'}
                >
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
