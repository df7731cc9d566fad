import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonShape } from '@/components/Skeleton';
import { PostListSkeleton } from '@/features/posts/PostListSkeleton';

import { BANNER_ASPECT_RATIO } from './ProfileBanner';
import { useStatusBarOverlap } from '../useStatusBarOverlap';

export function ProfileSkeleton(): ReactNode {
  return (
    <View className="flex-1 overflow-hidden">
      <View className="bg-accentTint" style={{ paddingTop: useStatusBarOverlap() }}>
        <View style={{ aspectRatio: BANNER_ASPECT_RATIO }} />
      </View>
      <View className="gap-3 border-b border-border px-4 pb-4">
        <SkeletonShape className="-ml-1 -mt-11 h-[92px] w-[92px] border-4 border-background" />
        <SkeletonShape className="h-5 w-2/5" />
        <SkeletonShape className="h-3 w-1/4" />
        <SkeletonShape className="mt-1 h-3.5" />
        <SkeletonShape className="h-3.5 w-3/5" />
        <View className="mt-1 h-[60px] rounded-card bg-control" />
      </View>
      <PostListSkeleton />
    </View>
  );
}
