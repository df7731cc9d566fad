import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Post } from '@/api/generated/types.gen';

import { PostMedia } from './embeds/PostMedia';
import { QuoteCard } from './embeds/QuoteCard';
import { RichText } from './RichText';

export function PostBody({ post }: { post: Post }): ReactNode {
  const { record } = post.embed;

  return (
    <View className="gap-2.5">
      <RichText segments={post.segments} />
      <PostMedia post={post} />
      {record?.type === 'quote' && <QuoteCard post={record.post} />}
    </View>
  );
}
