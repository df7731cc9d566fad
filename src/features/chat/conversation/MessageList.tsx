import type { LegendListRef } from '@legendapp/list/react-native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { NativeScrollEvent } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { ListStatusRow } from '@/components/ListStatusRow';

import type { ChatRow } from './chatRows';
import { ChatRowView } from './ChatRowView';
import type { MessageRowContext } from '../message/MessageRow';

const ESTIMATED_ROW_HEIGHT_PT = 56;

interface MessageListProps extends MessageRowContext {
  query: UseInfiniteQueryResult;
  rows: ChatRow[];
}

function isOneViewportFromEnd({
  contentSize,
  contentOffset,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y > 2 * layoutMeasurement.height;
}

export function MessageList({ query, rows, ...rowContext }: MessageListProps): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const isLoaded = query.data !== undefined;

  const lastRow = rows.at(-1);
  const lastUnsentKey = lastRow?.type === 'unsent' ? lastRow.key : undefined;
  useEffect(() => {
    if (lastUnsentKey) void listRef.current?.scrollToEnd({ animated: false });
  }, [lastUnsentKey]);

  function loadOlderItems(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  const statusRow = (
    <ListStatusRow
      hasMore
      hasFailed={query.isError}
      onRetry={isLoaded ? loadOlderItems : query.refetch}
    />
  );

  return (
    <View testID="message-list" className="flex-1">
      <List
        ref={listRef}
        items={rows}
        dataKey={String(isLoaded)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={(row) => <ChatRowView row={row} {...rowContext} />}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT_PT}
        alignItemsAtEnd
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
        onStartReached={loadOlderItems}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsAwayFromEnd(isOneViewportFromEnd(nativeEvent))}
        keyboardDismissMode="interactive"
        ListHeaderComponent={query.hasNextPage || !isLoaded ? statusRow : null}
        contentContainerStyle={{ paddingBottom: 12 }}
      />
      {isAwayFromEnd && (
        <IconButton
          icon="arrow-down"
          label="Go to the latest message"
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          className="absolute bottom-3 right-3 border border-border bg-surfaceRaised"
        />
      )}
    </View>
  );
}
