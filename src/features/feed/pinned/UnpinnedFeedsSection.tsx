import type { ReactNode } from 'react';

import type { SavedFeed } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { PinFeedButton } from '@/features/posts/PinFeedButton';

import { getFeedName, SavedFeedRow } from './SavedFeedRow';
import { useRemoveFeed } from './useRemoveFeed';

export function UnpinnedFeedsSection({ feeds }: { feeds: SavedFeed[] }): ReactNode {
  const removeFeed = useRemoveFeed();

  return (
    <>
      <SectionLabel title="Saved" />
      {feeds.length === 0 && (
        <Text variant="small" tone="muted" className="px-4">
          Feeds that you unpin stay here.
        </Text>
      )}
      {feeds.map((feed) => (
        <SavedFeedRow key={feed.uri} feed={feed}>
          {feed.summary && <PinFeedButton feed={feed.summary} className="mr-1" />}
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={`Remove ${getFeedName(feed)}`}
            onPress={() => removeFeed(feed)}
          />
        </SavedFeedRow>
      ))}
    </>
  );
}
