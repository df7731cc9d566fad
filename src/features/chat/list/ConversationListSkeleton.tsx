import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonList, SkeletonShape } from '@/components/Skeleton';

export function ConversationListSkeleton(): ReactNode {
  return (
    <SkeletonList rowCount={5}>
      <View className="flex-row items-center gap-3 px-4 py-2.5">
        <SkeletonShape className="h-14 w-14" />
        <View className="flex-1 gap-2.5">
          <View className="flex-row justify-between">
            <SkeletonShape className="h-3.5 w-2/5" />
            <SkeletonShape className="h-3 w-9" />
          </View>
          <SkeletonShape className="h-3 w-3/4" />
        </View>
      </View>
    </SkeletonList>
  );
}
