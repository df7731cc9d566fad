import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonList, SkeletonShape } from '@/components/Skeleton';

function PostSkeleton({ hasMedia = false }: { hasMedia?: boolean }): ReactNode {
  return (
    <View className="gap-2.5 border-b border-border p-4">
      <View className="mb-1 flex-row items-center gap-2.5">
        <SkeletonShape className="h-10 w-10" />
        <View className="flex-1 gap-2">
          <SkeletonShape className="h-3.5 w-2/5" />
          <SkeletonShape className="h-2.5 w-1/4" />
        </View>
      </View>
      <SkeletonShape className="h-3.5" />
      <SkeletonShape className="h-3.5 w-2/3" />
      {hasMedia && <View className="mt-1 h-48 rounded-card bg-control" />}
    </View>
  );
}

export function PostListSkeleton(): ReactNode {
  return (
    <SkeletonList rowCount={2}>
      <PostSkeleton hasMedia />
      <PostSkeleton />
    </SkeletonList>
  );
}
