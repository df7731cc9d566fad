import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import type { ActorPage, ActorSummary } from '@/api/generated/types.gen';
import { flattenPages } from '@/api/paging';
import { ActorRow } from '@/components/ActorRow';
import type { ListProps } from '@/components/List';
import { PagedList } from '@/components/PagedList';
import { ActorListSkeleton } from '@/components/Skeleton';

import { FollowButton } from './FollowButton';
import { openProfile } from '../actions/openProfile';

const ESTIMATED_ROW_HEIGHT_PT = 96;

interface ActorListProps extends Partial<ListProps<ActorSummary>> {
  query: UseInfiniteQueryResult<InfiniteData<ActorPage>>;
  emptyState: ReactElement;
  /** Replaces the Follow button. */
  renderAction?: (actor: ActorSummary) => ReactNode;
}

function getActorKey({ did }: ActorSummary): string {
  return did;
}

export function ActorList({ query, renderAction, ...listProps }: ActorListProps): ReactNode {
  return (
    <PagedList
      query={query}
      items={flattenPages(query.data?.pages, getActorKey)}
      keyExtractor={getActorKey}
      renderItem={(actor) => (
        <ActorRow
          actor={actor}
          onPress={() => openProfile(actor.did)}
          trailing={renderAction ? renderAction(actor) : <FollowButton actor={actor} />}
        />
      )}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_PT}
      skeleton={<ActorListSkeleton />}
      {...listProps}
    />
  );
}
