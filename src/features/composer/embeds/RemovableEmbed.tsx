import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';

interface RemovableEmbedProps {
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

export function RemovableEmbed({
  removeLabel,
  onRemove,
  children,
}: RemovableEmbedProps): ReactNode {
  return (
    <View className="-mr-2.5 flex-row">
      <View className="flex-1">{children}</View>
      <IconButton icon="close" variant="plain" label={removeLabel} onPress={onRemove} />
    </View>
  );
}
