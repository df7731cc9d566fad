import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Post } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tone';
import { formatCompactCount } from '@/utils/formatCount';

function PostCount({
  icon,
  count,
  tone = 'muted',
}: {
  icon: IconName;
  count: number;
  tone?: Tone;
}): ReactNode {
  return (
    <View className="min-h-11 min-w-11 flex-row items-center gap-1.5 pr-5">
      <Icon name={icon} tone={tone} />
      {count > 0 && (
        <Text variant="small" weight="bold" tone={tone}>
          {formatCompactCount(count)}
        </Text>
      )}
    </View>
  );
}

export function PostActionBar({ post }: { post: Post }): ReactNode {
  return (
    <View className="flex-row">
      <PostCount
        icon={post.viewerLike ? 'heart' : 'heart-outline'}
        tone={post.viewerLike ? 'like' : 'muted'}
        count={post.likeCount}
      />
      <PostCount icon="chatbubble-outline" count={post.replyCount} />
      <PostCount icon="repeat" count={post.repostCount} />
    </View>
  );
}
