import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryFallback } from '@/components/QueryFallback';
import { PostListSkeleton } from '@/features/posts/PostListSkeleton';

import { JumpOffers } from './JumpOffers';
import { TimelineList } from './TimelineList';
import { useTimelineState } from './timelineStore';
import { useTimelineSync } from './useTimelineSync';

export function FollowingFeed(): ReactNode {
  const sync = useTimelineSync();
  const timelineWindow = useTimelineState((state) => state.timelineWindow);

  if (!timelineWindow) return <QueryFallback query={sync} skeleton={<PostListSkeleton />} />;

  return (
    <View testID="following-list" className="flex-1">
      <TimelineList key={timelineWindow.id} timelineWindow={timelineWindow} />
      <JumpOffers />
    </View>
  );
}
