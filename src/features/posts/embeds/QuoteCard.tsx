import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PostContent } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';

import { CollapsedPost } from '../CollapsedPost';
import { PostByline } from '../PostByline';
import { RichText } from '../RichText';
import { useReveal } from '../useReveal';
import { PostMedia } from './PostMedia';

export function QuoteCard({ post }: { post: PostContent }): ReactNode {
  const [isRevealed, revealPost] = useReveal(post.uri);

  if (post.moderation?.action === 'collapse' && !isRevealed) {
    return <CollapsedPost moderation={post.moderation} onReveal={revealPost} />;
  }
  return (
    <View className="gap-1.5 rounded-card border border-border p-3">
      <View className="flex-row items-center gap-1.5">
        <Avatar uri={post.author.avatarUrl} size={20} />
        <PostByline post={post} layout="inline" />
      </View>
      <RichText segments={post.segments} variant="small" />
      <PostMedia post={post} />
    </View>
  );
}
