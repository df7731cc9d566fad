import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Thread } from '@/api/generated/types.gen';
import { QueryFallback } from '@/components/QueryFallback';
import { SkeletonList, SkeletonShape } from '@/components/Skeleton';
import { Text } from '@/components/Text';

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

interface ThreadFooterProps {
  query: UseQueryResult<Thread>;
  minHeight: number;
}

export function ThreadFooter({ query, minHeight }: ThreadFooterProps): ReactNode {
  return (
    <View style={{ minHeight }}>
      {query.data ? (
        <Text variant="small" tone="muted" className="px-4 py-7 text-center">
          {query.data.replies.length > 0 ? 'No other replies' : 'No replies yet'}
        </Text>
      ) : (
        <QueryFallback query={query} skeleton={<ReplyListSkeleton />} />
      )}
    </View>
  );
}
