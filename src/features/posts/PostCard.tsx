import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Post } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';

import { CollapsedPost } from './CollapsedPost';
import { PostActionBar } from './PostActionBar';
import { PostBody } from './PostBody';
import { PostByline } from './PostByline';
import { useReveal } from './useReveal';

interface PostCardProps {
  post: Post;
  /** A parent is joined by a line to the reply below it. */
  variant?: 'standard' | 'parent';
}

export function PostCard({ post, variant = 'standard' }: PostCardProps): ReactNode {
  const [isRevealed, revealPost] = useReveal(post.uri);

  if (post.moderation?.action === 'collapse' && !isRevealed) {
    return <CollapsedPost moderation={post.moderation} onReveal={revealPost} />;
  }
  if (variant === 'parent') {
    return (
      <View accessible role="article" className="flex-row gap-3 px-4 pt-3">
        <View className="items-center">
          <Avatar uri={post.author.avatarUrl} />
          <View className="-mb-2 mt-1 w-0.5 flex-1 bg-border" />
        </View>
        <View className="flex-1">
          <View className="flex-row">
            <PostByline post={post} layout="inline" />
          </View>
          <PostBody post={post} />
          <PostActionBar post={post} />
        </View>
      </View>
    );
  }
  return (
    <View accessible role="article" className="px-4 pb-1 pt-3">
      <View className="mb-2 flex-row items-center gap-2.5">
        <Avatar uri={post.author.avatarUrl} />
        <PostByline post={post} />
      </View>
      <PostBody post={post} />
      <PostActionBar post={post} />
    </View>
  );
}
