import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SkeletonList, SkeletonShape } from '@/components/Skeleton';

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

export function EmbedSkeleton(): ReactNode {
  return (
    <SkeletonList rowCount={1}>
      <View className="h-[90px] justify-center gap-2.5 rounded-card border border-border bg-background px-3">
        <SkeletonShape className="h-3 w-2/5" />
        <SkeletonShape className="h-3 w-11/12" />
        <SkeletonShape className="h-3 w-3/5" />
      </View>
    </SkeletonList>
  );
}
