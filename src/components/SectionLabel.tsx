import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  value?: string;
}

export function SectionLabel({ title, value }: SectionLabelProps): ReactNode {
  return (
    <View className="flex-row justify-between gap-3 px-4 pb-2 pt-5">
      <Text
        role="heading"
        variant="caption"
        weight="extrabold"
        tone="muted"
        className="shrink uppercase"
      >
        {title}
      </Text>
      {value ? (
        <Text variant="caption" weight="extrabold" tone="muted">
          {value}
        </Text>
      ) : null}
    </View>
  );
}
