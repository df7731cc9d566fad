import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/Pressable';

interface SwatchProps {
  label: string;
  isSelected: boolean;
  color?: string;
  onPress: () => void;
  children: ReactNode;
}

export function Swatch({ label, isSelected, color, onPress, children }: SwatchProps): ReactNode {
  return (
    <View className="max-w-[53px] grow">
      <Pressable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={onPress}
        className={`h-12 w-12 rounded-full border-2 p-0.5 ${isSelected ? 'border-foreground' : 'border-transparent'}`}
      >
        <View
          className="flex-1 items-center justify-center overflow-hidden rounded-full"
          style={{ backgroundColor: color }}
        >
          {children}
        </View>
      </Pressable>
    </View>
  );
}
