import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Post } from '@/api/generated/types.gen';

import { PostCard } from './PostCard';

export function PostRow({ post }: { post: Post }): ReactNode {
  return (
    <View className="border-b border-border">
      <PostCard post={post} />
    </View>
  );
}
