import type { ReactNode } from 'react';
import { View } from 'react-native';

interface IndentedRowProps {
  indentLevel: number;
  children: ReactNode;
}

/** Draws one vertical line per level of nesting beside `children`. */
export function IndentedRow({ indentLevel, children }: IndentedRowProps): ReactNode {
  return (
    <View className="flex-row">
      {Array.from({ length: indentLevel }, (_, level) => (
        <View key={level} className={`w-0.5 bg-border ${level === 0 ? 'ml-5' : 'ml-2.5'}`} />
      ))}
      <View className="flex-1 border-b border-border">{children}</View>
    </View>
  );
}
