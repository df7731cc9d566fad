import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonList, SkeletonShape } from '@/components/Skeleton';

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
