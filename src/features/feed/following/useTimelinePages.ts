import { onlineManager, useInfiniteQuery } from '@tanstack/react-query';
import type { DefinedUseInfiniteQueryResult, InfiniteData } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { FeedPage } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { getPublishedPostStore } from '@/features/posts/state/publishedPost';
import { useAppStateChange } from '@/hooks/useAppStateChange';

import { getTimelineQueryOptions, requestRecount } from './timelineQuery';
import type { TimelineWindow } from './timelineStore';
import { cacheWindow } from './timelineWindow';

/** A list that mounts again, as after an account switch, refreshes pages older than this. */
const MAX_PAGE_AGE_MS = 30_000;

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

  const refreshStalePages = useEffectEvent(() => {
    const ageMs = Date.now() - query.dataUpdatedAt;
    if (timelineWindow.isCached || ageMs > MAX_PAGE_AGE_MS) void refreshPages();
  });
  useEffect(() => refreshStalePages(), []);

  const handleOnlineChange = useEffectEvent((isOnline: boolean) => {
    if (isOnline && query.isError) void refreshPages();
  });
  useEffect(() => onlineManager.subscribe((isOnline) => handleOnlineChange(isOnline)), []);

  const handlePublish = useEffectEvent(() => void refreshPages());
  useEffect(() => getPublishedPostStore(scope.did).subscribe(() => handlePublish()), [scope]);

  useAppStateChange((isForeground) => {
    if (isForeground) void refreshPages();
  });

  useEffect(() => cacheWindow(scope), [scope, query.data]);

  return { query, refreshPages };
}
