import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import type { Tone } from './tone';

interface RowLabelProps {
  label: string;
  description?: string;
  tone?: Tone;
}

/** Fills a row between its leading and trailing elements. */
export function RowLabel({ label, description, tone }: RowLabelProps): ReactNode {
  return (
    <View className="flex-1 items-start">
      <Text weight="extrabold" tone={tone} className="max-w-full">
        {label}
      </Text>
      {description ? (
        <Text variant="caption" weight="medium" tone="muted" className="max-w-full">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
