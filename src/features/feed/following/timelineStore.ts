import { createStore, useStore } from 'zustand';

import type { FeedPage, TimelinePosition } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { memoizeByAccount } from '@/storage/instanceCache';
import { getPositionStore, getTimelineCacheStore } from '@/storage/timelineStorage';

import type { Anchor } from './anchor';
import { containsAnchor } from './timelinePages';

/** One contiguous run of Following. A jump replaces it, which starts a new query and a new list. */
export interface TimelineWindow {
  id: number;
  initialPages: FeedPage[];
  includeReplies: boolean;
  /** True if `initialPages` come from the device, so that their count of newer posts is stale. */
  isCached: boolean;
}

interface TimelineState {
  timelineWindow: TimelineWindow | null;
  /** What the list shows, or null for its first row. A jump changes it but not the saved position. */
  viewport: Anchor | null;
  /** The position that "You stopped here" marks. */
  marker: TimelinePosition | null;
  /** The viewport before the last jump to the top. */
  returnAnchor: Anchor | null;
  /** True once the user has moved the viewport since the app last entered the foreground. */
  hasScrolled: boolean;
}

function restoreState(did: string): TimelineState {
  const { position } = getPositionStore(did).getState();
  const { pages, includeReplies } = getTimelineCacheStore(did).getState();
  const isCacheUsable = position
    ? containsAnchor(pages, position)
    : pages.some(({ items }) => items.length > 0);

  return {
    timelineWindow: isCacheUsable
      ? { id: 0, initialPages: pages, includeReplies, isCached: true }
      : null,
    viewport: position,
    marker: position,
    returnAnchor: null,
    hasScrolled: false,
  };
}

export const getTimelineStore = memoizeByAccount((did) => createStore(() => restoreState(did)));

export function useTimelineState<Value>(select: (state: TimelineState) => Value): Value {
  return useStore(getTimelineStore(useAccountScope().did), select);
}
