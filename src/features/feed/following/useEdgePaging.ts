import { useEffect } from 'react';

import { countItemsAbove, isItemRow } from './timelineRows';
import type { TimelineRow } from './timelineRows';
import { useTimelineState } from './timelineStore';
import type { TimelineQuery } from './useTimelinePages';

/** The next page loads while this many items remain between the viewport and the window's edge. */
const PREFETCH_ITEM_COUNT = 20;

/** Extends the window in the direction of reading, one fetch at a time. */
export function useEdgePaging(query: TimelineQuery, rows: TimelineRow[]): void {
  const { data, fetchStatus, isError, hasNextPage, fetchNextPage, fetchPreviousPage } = query;
  const itemCount = rows.filter(isItemRow).length;
  const isTop = data.pages[0]?.isTop;

  const direction = useTimelineState(({ viewport }) => {
    const itemIndex = countItemsAbove(rows, viewport);
    if (!isTop && itemIndex < PREFETCH_ITEM_COUNT) return 'newer';
    return hasNextPage && itemCount - itemIndex < PREFETCH_ITEM_COUNT ? 'older' : null;
  });

  useEffect(() => {
    if (fetchStatus !== 'idle' || isError) return;
    if (direction === 'newer') void fetchPreviousPage({ cancelRefetch: false });
    if (direction === 'older') void fetchNextPage({ cancelRefetch: false });
  }, [direction, data, fetchStatus, isError, fetchNextPage, fetchPreviousPage]);
}
