import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PostContent } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { formatAge } from '@/utils/formatTime';

interface PostBylineProps {
  post: PostContent;
  layout?: 'stacked' | 'inline';
}

/** Name, handle and age are separate texts, so a right-to-left name cannot reorder the others. */
export function PostByline({ post, layout = 'stacked' }: PostBylineProps): ReactNode {
  const age = formatAge(post.createdAt, useServerTime());

  return (
    <View
      className={
        layout === 'inline' ? 'flex-1 flex-row items-center gap-1.5' : 'flex-1 items-start'
      }
    >
      <Text
        weight="extrabold"
        numberOfLines={1}
        className={layout === 'inline' ? 'max-w-[65%]' : ''}
      >
        {post.author.displayName}
      </Text>
      <View className="max-w-full shrink flex-row">
        <Text
          variant="caption"
          weight="medium"
          tone="muted"
          numberOfLines={1}
          className="shrink"
        >{`@${post.author.handle}`}</Text>
        <Text
          variant="caption"
          weight="medium"
          tone="muted"
          className="shrink-0"
        >{` · ${age}`}</Text>
      </View>
    </View>
  );
}
