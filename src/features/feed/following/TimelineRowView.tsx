import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useAccountScope } from '@/auth/AccountScope';
import { ListStatusRow } from '@/components/ListStatusRow';
import { Text } from '@/components/Text';
import { FeedItemRow } from '@/features/posts/FeedItemRow';

import { PositionMarker } from './PositionMarker';
import { getTimelineQueryOptions } from './timelineQuery';
import type { TimelineRow } from './timelineRows';
import type { TimelineWindow } from './timelineStore';

interface TimelineRowViewProps {
  row: TimelineRow;
  timelineWindow: TimelineWindow;
}

function NewerStatusRow({ timelineWindow }: { timelineWindow: TimelineWindow }): ReactNode {
  const query = useInfiniteQuery(getTimelineQueryOptions(useAccountScope(), timelineWindow));
  return <ListStatusRow hasMore hasFailed={query.isError} onRetry={query.fetchPreviousPage} />;
}

export function TimelineRowView({ row, timelineWindow }: TimelineRowViewProps): ReactNode {
  switch (row.type) {
    case 'item':
      return <FeedItemRow item={row.item} />;
    case 'marker':
      return <PositionMarker position={row.position} />;
    case 'newerStatus':
      return <NewerStatusRow timelineWindow={timelineWindow} />;
    case 'truncatedHistory':
      return (
        <Text variant="small" weight="bold" tone="muted" className="bg-control p-4 text-center">
          Some posts are no longer available
        </Text>
      );
  }
}
