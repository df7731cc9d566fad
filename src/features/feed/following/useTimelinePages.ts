import { useInfiniteQuery } from '@tanstack/react-query';
import type { DefinedUseInfiniteQueryResult, InfiniteData } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { FeedPage } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { getPublishedPostStore } from '@/features/posts/state/publishedPost';
import { useAppStateChange } from '@/hooks/useAppStateChange';

import { getTimelineQueryOptions, requestRecount } from './timelineQuery';
import type { TimelineWindow } from './timelineStore';
import { cacheWindow } from './timelineWindow';

export type TimelineQuery = DefinedUseInfiniteQueryResult<InfiniteData<FeedPage>>;

interface TimelinePages {
  query: TimelineQuery;
  /** Adds the next newer page above the window and counts the posts beyond it again. */
  refreshPages: () => Promise<{ error: Error | null }>;
}

export function useTimelinePages(timelineWindow: TimelineWindow): TimelinePages {
  const scope = useAccountScope();
  const query = useInfiniteQuery(getTimelineQueryOptions(scope, timelineWindow));

  function refreshPages(): Promise<{ error: Error | null }> {
    requestRecount(timelineWindow);
    return query.fetchPreviousPage();
  }

  const refreshCachedPages = useEffectEvent(() => {
    if (timelineWindow.isCached) void refreshPages();
  });
  useEffect(() => refreshCachedPages(), []);

  const handlePublish = useEffectEvent(() => void refreshPages());
  useEffect(() => getPublishedPostStore(scope.did).subscribe(() => handlePublish()), [scope]);

  useAppStateChange((isForeground) => {
    if (isForeground) void refreshPages();
  });

  useEffect(() => cacheWindow(scope), [scope, query.data]);

  return { query, refreshPages };
}
