import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Post } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { getPostThumbnailUrl } from '@/features/posts/embeds/getThumbnailUrl';

import { getExcerpt } from './describeGroup';

export function PostExcerpt({ post }: { post: Post }): ReactNode {
  const thumbnailUrl = getPostThumbnailUrl(post);

  return (
    <View className="flex-row items-center gap-2.5">
      {thumbnailUrl ? <Avatar uri={thumbnailUrl} shape="square" /> : null}
      <Text variant="small" tone="muted" numberOfLines={2} className="flex-1">
        {getExcerpt(post)}
      </Text>
    </View>
  );
}
