import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonList, SkeletonShape } from '@/components/Skeleton';

export function MessageListSkeleton(): ReactNode {
  return (
    <View className="flex-1 justify-end">
      <SkeletonList rowCount={3}>
        <View className="gap-2.5 px-3 pb-2.5">
          <SkeletonShape className="h-10 w-3/5" />
          <SkeletonShape className="h-10 w-2/5" />
          <SkeletonShape className="h-10 w-1/2 self-end" />
        </View>
      </SkeletonList>
    </View>
  );
}
