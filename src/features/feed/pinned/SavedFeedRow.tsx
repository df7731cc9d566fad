import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SavedFeed } from '@/api/generated/types.gen';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { describeCollection } from '@/features/posts/embeds/embedTexts';
import { getFeedRoute } from '@/navigation/routes';

import { FeedAvatar } from './FeedAvatar';

export function getFeedName({ summary }: SavedFeed): string {
  return summary?.name ?? 'Unavailable feed';
}

interface SavedFeedRowProps {
  feed: SavedFeed;
  /** The row's buttons, which move below the name on a narrow screen. */
  children: ReactNode;
}

export function SavedFeedRow({ feed, children }: SavedFeedRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end border-b border-border pl-4 pr-2.5">
      <Pressable
        role="link"
        disabled={!feed.summary}
        onPress={() => router.push(getFeedRoute(feed.uri))}
        className="min-w-48 flex-1 flex-row items-center gap-3 py-2.5"
      >
        <FeedAvatar feed={feed.summary} size={44} />
        <View className="flex-1">
          <Text weight="extrabold" numberOfLines={2}>
            {getFeedName(feed)}
          </Text>
          <Text variant="caption" weight="medium" tone="muted" numberOfLines={1}>
            {feed.summary ? describeCollection(feed.summary) : 'Deleted or hidden'}
          </Text>
        </View>
      </Pressable>
      <View className="flex-row items-center py-1">{children}</View>
    </View>
  );
}
