import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonList, SkeletonShape } from '@/components/Skeleton';

export function NotificationListSkeleton(): ReactNode {
  return (
    <SkeletonList rowCount={5}>
      <View className="flex-row gap-2.5 border-b border-border p-4">
        <SkeletonShape className="h-11 w-11" />
        <View className="flex-1 justify-center gap-2.5">
          <SkeletonShape className="h-3.5 w-4/5" />
          <SkeletonShape className="h-3 w-3/5" />
        </View>
      </View>
    </SkeletonList>
  );
}
