import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MenuRow } from './MenuRow';
import type { MenuRowProps } from './MenuRow';

interface SwitchRowProps extends Pick<MenuRowProps, 'label' | 'description' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch: one touch target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const indicator = (
    <View
      className={`h-[30px] w-[50px] justify-center rounded-full border-2 ${value ? 'items-end border-accent bg-accent' : 'border-foregroundMuted bg-control'}`}
    >
      <View
        className={`rounded-full ${value ? 'h-[26px] w-[26px] bg-white' : 'ml-1 h-[18px] w-[18px] bg-foregroundMuted'}`}
      />
    </View>
  );

  return (
    <MenuRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={indicator}
      {...rowProps}
    />
  );
}
