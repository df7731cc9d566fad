import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getActorSearchQueryOptions } from '@/api/search';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { ActorList } from '@/features/posts/people/ActorList';

export function ActorResults({ query }: { query: string }): ReactNode {
  const { api } = useAccountScope();
  const actorsQuery = useInfiniteQuery(getActorSearchQueryOptions(api, query));

  return (
    <ActorList
      query={actorsQuery}
      keyboardDismissMode="on-drag"
      emptyState={
        <EmptyState
          icon="people-outline"
          title="No one found"
          message="Try part of their name, or their full handle."
        />
      }
    />
  );
}
