import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ActorPage, ActorSummary } from '@/api/generated/types.gen';
import { flattenPages } from '@/api/paging';
import { ActorRow } from '@/components/ActorRow';
import type { ListProps } from '@/components/List';
import { PagedList } from '@/components/PagedList';
import { ActorListSkeleton } from '@/components/Skeleton';
import { useScaledWidth } from '@/hooks/useScaledWidth';

import { FollowButton } from './FollowButton';
import { openProfile } from '../actions/openProfile';

const ESTIMATED_ROW_HEIGHT_PX = 96;
/** At 100% text size. On a narrower screen the action goes below the name, which it would cut off. */
const MIN_INLINE_ACTION_WIDTH_PT = 310;

interface ActorListProps extends Partial<ListProps<ActorSummary>> {
  query: UseInfiniteQueryResult<InfiniteData<ActorPage>>;
  emptyState: ReactElement;
  /** Replaces the Follow button. */
  renderAction?: (actor: ActorSummary) => ReactNode;
}

function getActorKey({ did }: ActorSummary): string {
  return did;
}

function ActorListRow({ actor, action }: { actor: ActorSummary; action: ReactNode }): ReactNode {
  const scaledWidth = useScaledWidth();
  const rowProps = { actor, onPress: () => openProfile(actor.did) };

  if (scaledWidth >= MIN_INLINE_ACTION_WIDTH_PT) {
    return <ActorRow {...rowProps} trailing={action} />;
  }
  return (
    <>
      <ActorRow {...rowProps} />
      <View className="items-start pb-2.5 pl-[76px] pr-4">{action}</View>
    </>
  );
}

export function ActorList({ query, renderAction, ...listProps }: ActorListProps): ReactNode {
  return (
    <PagedList
      query={query}
      items={flattenPages(query.data?.pages, getActorKey)}
      keyExtractor={getActorKey}
      renderItem={(actor) => (
        <ActorListRow
          actor={actor}
          action={renderAction ? renderAction(actor) : <FollowButton actor={actor} />}
        />
      )}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
      skeleton={<ActorListSkeleton />}
      {...listProps}
    />
  );
}
