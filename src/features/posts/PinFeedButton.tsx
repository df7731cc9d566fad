import type { ReactNode } from 'react';

import type { FeedSummary } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';

import { useSavedFeeds } from './savedFeeds/useSavedFeeds';
import { useSaveFeed } from './savedFeeds/useSaveFeed';

interface PinFeedButtonProps {
  feed: FeedSummary;
  className?: string;
}

/** Pins `feed` to Home, or unpins it. An unpinned feed stays among the saved feeds. */
export function PinFeedButton({ feed, className }: PinFeedButtonProps): ReactNode {
  const { data: savedFeeds } = useSavedFeeds();
  const saveFeed = useSaveFeed();
  const isPinned = savedFeeds?.find(({ uri }) => uri === feed.uri)?.isPinned ?? false;

  return (
    <Button
      variant="secondary"
      size="small"
      icon={isPinned ? 'checkmark' : 'add'}
      label={isPinned ? 'Pinned' : 'Pin'}
      aria-label={isPinned ? `Pinned. Unpin ${feed.name}` : `Pin ${feed.name}`}
      onPress={() => saveFeed({ uri: feed.uri, isPinned: !isPinned, summary: feed })}
      className={className}
    />
  );
}
