import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FeedItem } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { PostCard } from './PostCard';

export function FeedItemRow({ item }: { item: FeedItem }): ReactNode {
  return (
    <View className="border-b border-border">
      {item.repostedBy && (
        <View accessible className="-mb-1 flex-row items-center gap-1 px-4 pt-3">
          <Icon name="repeat" size={17} tone="muted" />
          <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
            {item.repostedBy.displayName}
          </Text>
          <Text variant="caption" tone="muted">
            reposted
          </Text>
        </View>
      )}
      {item.parentPost && <PostCard post={item.parentPost} variant="parent" />}
      <PostCard post={item.post} />
    </View>
  );
}
