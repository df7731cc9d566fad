import type { LegendListRef } from '@legendapp/list/react-native';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { List } from '@/components/List';
import { PlayingPostsContext, useVideoVisibility } from '@/features/posts/embeds/videoVisibility';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { PARENT_PREVIEW_HEIGHT_PT } from './ParentRows';
import { ThreadFooter } from './ThreadFooter';
import { getRowPost } from './threadRows';
import type { ThreadRow } from './threadRows';
import { ThreadRowView } from './ThreadRowView';
import { useReplyHighlight } from './useReplyHighlight';
import { useScrollToNewReply } from './useScrollToNewReply';
import type { ThreadState } from './useThread';

const ESTIMATED_ROW_HEIGHT_PT = 150;
const MIN_ROW_HEIGHT_PT = 44;
const VIEWPORT_STABILITY = {
  data: true,
  size: true,
  shouldRestorePosition: (row: ThreadRow) => row.type !== 'parentPlaceholder',
};

/** `rows` must include the focused post. */
export function ThreadList({ query, rows, expandReplies }: ThreadState): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const { height: windowHeight } = useWindowDimensions();
  const { highlight, listProps } = useReplyHighlight(listRef, rows);
  const { playingPostUris, viewabilityProps } = useVideoVisibility(getRowPost);
  const refreshProps = usePullToRefresh(query.refetch);
  useScrollToNewReply(listRef, rows, highlight);

  const focusedIndex = rows.findIndex((row) => row.type === 'focused');
  const hasParents = focusedIndex > 0;
  const [initialScroll] = useState(() =>
    query.data && hasParents
      ? { index: focusedIndex, viewOffset: PARENT_PREVIEW_HEIGHT_PT }
      : undefined,
  );
  // A short thread needs a screen of content below its parents to keep the focused post still.
  // The list's `anchoredEndSpace` is unsuitable: it mounts every row after its anchor.
  const minContentHeight =
    PARENT_PREVIEW_HEIGHT_PT + (rows.length - focusedIndex) * MIN_ROW_HEIGHT_PT;
  const footerMinHeight = hasParents ? Math.max(0, windowHeight - minContentHeight) : 0;

  return (
    <PlayingPostsContext value={playingPostUris}>
      <List
        ref={listRef}
        items={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={(row) => (
          <ThreadRowView row={row} highlight={highlight} onExpand={expandReplies} />
        )}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT_PT}
        showImmediately
        initialScrollIndex={initialScroll}
        maintainVisibleContentPosition={VIEWPORT_STABILITY}
        ListFooterComponent={
          <View style={{ minHeight: footerMinHeight }}>
            <ThreadFooter query={query} rows={rows} />
          </View>
        }
        {...listProps}
        {...viewabilityProps}
        {...refreshProps}
      />
    </PlayingPostsContext>
  );
}
