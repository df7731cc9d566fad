import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-3 px-4">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      {action && (
        <Button
          label={action.label}
          aria-label={`${action.label}: ${title}`}
          variant="link"
          size="inline"
          onPress={() => action.onPress()}
        />
      )}
    </View>
  );
}
