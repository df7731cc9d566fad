import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryFallback } from '@/components/QueryFallback';
import { SkeletonList, SkeletonShape } from '@/components/Skeleton';
import { Text } from '@/components/Text';

import type { ThreadState } from './useThread';

function ReplyListSkeleton(): ReactNode {
  return (
    <SkeletonList rowCount={3}>
      <View className="gap-3 border-b border-border p-4">
        <View className="flex-row items-center gap-2.5">
          <SkeletonShape className="h-8 w-8" />
          <SkeletonShape className="h-3.5 w-2/5" />
        </View>
        <SkeletonShape className="h-3.5 w-5/6" />
        <SkeletonShape className="h-3.5 w-1/2" />
      </View>
    </SkeletonList>
  );
}

export function ThreadFooter({ query, rows }: Pick<ThreadState, 'query' | 'rows'>): ReactNode {
  const lastRowType = rows.at(-1)?.type;
  if (!query.data) return <QueryFallback query={query} skeleton={<ReplyListSkeleton />} />;
  if (lastRowType === 'moreReplies') return null;

  return (
    <Text variant="small" tone="muted" className="px-4 py-7 text-center">
      {lastRowType === 'reply' ? 'End of the thread' : 'No replies yet'}
    </Text>
  );
}
