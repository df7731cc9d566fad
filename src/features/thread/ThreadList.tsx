import type { LegendListRef } from '@legendapp/list/react-native';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';

import { List } from '@/components/List';
import { QueryFallback } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { PlayingPostsContext, useVideoVisibility } from '@/features/posts/embeds/videoVisibility';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { PARENT_PREVIEW_HEIGHT_PT } from './ParentRows';
import { ReplyListSkeleton } from './ReplyListSkeleton';
import { getRowPost } from './threadRows';
import type { ThreadRow } from './threadRows';
import { ThreadRowView } from './ThreadRowView';
import { useReplyHighlight } from './useReplyHighlight';
import { useScrollToNewReply } from './useScrollToNewReply';
import type { ThreadState } from './useThread';

const ESTIMATED_ROW_HEIGHT_PX = 150;
const VIEWPORT_STABILITY = {
  data: true,
  size: true,
  shouldRestorePosition: (row: ThreadRow) => row.type !== 'parentPlaceholder',
};

function ThreadFooter({ query }: Pick<ThreadState, 'query'>): ReactNode {
  if (!query.data) return <QueryFallback query={query} skeleton={<ReplyListSkeleton />} />;

  return (
    <Text variant="small" tone="muted" className="px-4 py-7 text-center">
      {query.data.replies.length > 0 ? 'End of the thread' : 'No replies yet'}
    </Text>
  );
}

/** `rows` must include the focused post. */
export function ThreadList({ query, rows, expandReplies }: ThreadState): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const { highlight, listProps } = useReplyHighlight(listRef, rows);
  const { playingPostUris, viewabilityProps } = useVideoVisibility(getRowPost);
  const refreshProps = usePullToRefresh(query.refetch);
  useScrollToNewReply(listRef, rows, highlight);

  const focusedIndex = rows.findIndex((row) => row.type === 'focused');
  const focusedOffset = focusedIndex > 0 ? PARENT_PREVIEW_HEIGHT_PT : 0;
  const [initialScroll] = useState(() =>
    query.data && focusedIndex > 0 ? { index: focusedIndex, viewOffset: focusedOffset } : undefined,
  );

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
        estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
        showImmediately
        initialScrollIndex={initialScroll}
        maintainVisibleContentPosition={VIEWPORT_STABILITY}
        // Without it, a short thread has no scroll range to absorb the parents that load above.
        anchoredEndSpace={{ anchorIndex: focusedIndex, anchorOffset: focusedOffset }}
        ListFooterComponent={<ThreadFooter query={query} />}
        {...listProps}
        {...viewabilityProps}
        {...refreshProps}
      />
    </PlayingPostsContext>
  );
}
