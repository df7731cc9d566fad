import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { SavedFeed } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useSaveFeed } from '@/features/posts/savedFeeds/useSaveFeed';

import { getFeedName, SavedFeedRow } from './SavedFeedRow';
import { useReorderFeeds } from './useReorderFeeds';

function FollowingRow(): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3 border-b border-border px-4 py-2.5">
      <Avatar uri={undefined} size={44} shape="square" fallbackIcon="home" />
      <View className="flex-1">
        <Text weight="extrabold">Following</Text>
        <Text variant="caption" weight="medium" tone="muted">
          Always first, and keeps your place
        </Text>
      </View>
    </View>
  );
}

export function PinnedFeedsSection({ feeds }: { feeds: SavedFeed[] }): ReactNode {
  const saveFeed = useSaveFeed();
  const reorderFeeds = useReorderFeeds();

  function moveFeed(feed: SavedFeed, targetIndex: number): void {
    const feedUris = feeds.map(({ uri }) => uri).filter((uri) => uri !== feed.uri);
    feedUris.splice(targetIndex, 0, feed.uri);
    reorderFeeds(feedUris);
    AccessibilityInfo.announceForAccessibility(`Moved to ${targetIndex + 1} of ${feeds.length}`);
  }

  return (
    <>
      <SectionLabel title="Pinned to Home" />
      <FollowingRow />
      {feeds.map((feed, index) => (
        <SavedFeedRow key={feed.uri} feed={feed}>
          <IconButton
            variant="plain"
            icon="arrow-up"
            label={`Move ${getFeedName(feed)} up`}
            disabled={index === 0}
            onPress={() => moveFeed(feed, index - 1)}
          />
          <IconButton
            variant="plain"
            icon="arrow-down"
            label={`Move ${getFeedName(feed)} down`}
            disabled={index === feeds.length - 1}
            onPress={() => moveFeed(feed, index + 1)}
          />
          <IconButton
            icon="remove"
            label={`Unpin ${getFeedName(feed)}`}
            onPress={() => saveFeed({ ...feed, isPinned: false })}
          />
        </SavedFeedRow>
      ))}
    </>
  );
}
