import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonList, SkeletonShape } from '@/components/Skeleton';

export function ReplyListSkeleton(): ReactNode {
  return (
    <SkeletonList rowCount={3}>
      <View className="gap-3 border-b border-border p-4">
        <View className="flex-row items-center gap-2.5">
          <SkeletonShape className="h-8 w-8" />
          <SkeletonShape className="h-3.5 w-2/5" />
        </View>
        <SkeletonShape className="h-3.5 w-5/6" />
        <SkeletonShape className="h-3.5 w-1/2" />
      </View>
    </SkeletonList>
  );
}
