import type { LegendListRef } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';

import type { Post } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { ListStatusRow } from '@/components/ListStatusRow';
import { PlayingPostsContext, useVideoVisibility } from '@/features/posts/embeds/videoVisibility';
import { useModeratedPages } from '@/features/posts/moderation/useModeratedPages';
import { useDeletedPostUris } from '@/features/posts/state/deletedPosts';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import type { Anchor } from './anchor';
import { NewPostsPill } from './NewPostsPill';
import { buildTimelineRows, findAnchorRow, isItemRow } from './timelineRows';
import type { TimelineRow } from './timelineRows';
import { TimelineRowView } from './TimelineRowView';
import { getTimelineStore, useTimelineState } from './timelineStore';
import type { TimelineWindow } from './timelineStore';
import { useEdgePaging } from './useEdgePaging';
import { usePositionTracking } from './usePositionTracking';
import { useTimelinePages } from './useTimelinePages';

const ESTIMATED_ROW_HEIGHT_PT = 240;
const VIEWPORT_STABILITY = { data: true, size: true, shouldRestorePosition: isItemRow };

function getInitialScroll(
  rows: TimelineRow[],
  viewport: Anchor | null,
): { index: number; viewOffset: number } | undefined {
  const row = viewport && findAnchorRow(rows, viewport);
  return row ? { index: rows.indexOf(row), viewOffset: -viewport.offsetPx } : undefined;
}

/** Rows are recycled within their type, which spares most of the mounting. */
function getRowType(row: TimelineRow): string {
  return row.type === 'item' ? row.item.post.embedType : row.type;
}

function getRowPost(row: TimelineRow): Post | undefined {
  return isItemRow(row) ? row.item.post : undefined;
}

export function TimelineList({ timelineWindow }: { timelineWindow: TimelineWindow }): ReactNode {
  const { did } = useAccountScope();
  const listRef = useRef<LegendListRef>(null);
  const { query, refreshPages } = useTimelinePages(timelineWindow);
  const pages = useModeratedPages(query.data.pages);
  const marker = useTimelineState((state) => state.marker);
  const rows = buildTimelineRows(pages, marker, useDeletedPostUris());
  const { playingPostUris, viewabilityProps } = useVideoVisibility(getRowPost);

  const [initialScroll] = useState(() =>
    getInitialScroll(rows, getTimelineStore(did).getState().viewport),
  );
  const { listProps, flushPosition } = usePositionTracking(listRef, rows, timelineWindow);
  const refreshProps = usePullToRefresh(refreshPages);
  useEdgePaging(query, rows);

  return (
    <PlayingPostsContext value={playingPostUris}>
      <List
        ref={listRef}
        items={rows}
        keyExtractor={(row) => row.key}
        getItemType={getRowType}
        renderItem={(row) => <TimelineRowView row={row} timelineWindow={timelineWindow} />}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT_PT}
        initialScrollIndex={initialScroll}
        maintainVisibleContentPosition={VIEWPORT_STABILITY}
        // A tap on the status bar would discard the position with no way back.
        scrollsToTop={false}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title="It's quiet here"
            message="Posts from the people you follow will appear here."
            action={{ label: 'Find people to follow', onPress: () => router.navigate('/explore') }}
          />
        }
        ListFooterComponent={
          rows.length > 0 ? (
            <ListStatusRow
              hasMore={query.hasNextPage}
              hasFailed={query.isError}
              onRetry={query.fetchNextPage}
              endMessage="That's as far back as it goes"
            />
          ) : null
        }
        {...listProps}
        {...viewabilityProps}
        {...refreshProps}
      />
      <NewPostsPill
        rows={rows}
        newerItemCount={pages[0]?.newerItemCount ?? 0}
        onBeforeJump={flushPosition}
      />
    </PlayingPostsContext>
  );
}
