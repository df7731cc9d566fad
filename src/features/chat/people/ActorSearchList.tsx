import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { Actor } from '@/api/generated/types.gen';
import { flattenPages } from '@/api/paging';
import { getConnectionsQueryOptions } from '@/api/profiles';
import { getActorSuggestionsQueryOptions } from '@/api/search';
import { useAccountScope } from '@/auth/AccountScope';
import { ActorRow } from '@/components/ActorRow';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import type { ListProps } from '@/components/List';
import { PagedList } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryFallback';
import { SearchField } from '@/components/SearchField';
import { SectionLabel } from '@/components/SectionLabel';
import { ActorListSkeleton } from '@/components/Skeleton';
import { parseLink } from '@/navigation/parseLink';
import { cleanPastedText } from '@/utils/cleanPastedText';

const DEBOUNCE_DELAY_MS = 200;

type SharedListProps = Omit<ListProps<Actor>, 'items'>;

interface PeopleListProps {
  renderHeader?: (searchText: string) => ReactNode;
  onSelect: (actor: Actor) => void;
  renderTrailing: (actor: Actor) => ReactNode;
}

/** A pasted profile link stands for its handle. */
function getSearchPrefix(searchText: string): string {
  const link = parseLink(searchText);
  return link?.type === 'profile' ? link.actor : cleanPastedText(searchText);
}

function FollowedActorList(listProps: SharedListProps): ReactNode {
  const { api, did } = useAccountScope();
  const query = useInfiniteQuery(getConnectionsQueryOptions(api, did, 'following'));

  return (
    <PagedList
      {...listProps}
      query={query}
      items={flattenPages(query.data?.pages, listProps.keyExtractor)}
      skeleton={<ActorListSkeleton />}
      endMessage="Search to find anyone else"
      emptyState={
        <EmptyState
          icon="search-outline"
          title="Find someone"
          message="Search by name or handle."
        />
      }
    />
  );
}

function MatchingActorList({
  prefix,
  ...listProps
}: SharedListProps & { prefix: string }): ReactNode {
  const { api, did } = useAccountScope();
  const query = useQuery({
    ...getActorSuggestionsQueryOptions(api, prefix),
    placeholderData: keepPreviousData,
  });

  return (
    <List
      {...listProps}
      items={query.data?.items.filter((actor) => actor.did !== did) ?? []}
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            icon="search-outline"
            title="Nobody found"
            message="Check the spelling, or try their handle."
          />
        ) : (
          <QueryFallback query={query} skeleton={<ActorListSkeleton />} />
        )
      }
    />
  );
}

/** A search for people, which lists those whom the account follows while it is blank. */
export function ActorSearchList({
  renderHeader,
  onSelect,
  renderTrailing,
}: PeopleListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [prefix] = useDebounce(getSearchPrefix(searchText), DEBOUNCE_DELAY_MS);
  const listProps: SharedListProps = {
    keyExtractor: (actor: Actor) => actor.did,
    renderItem: (actor) => (
      <ActorRow
        actor={{ ...actor, description: undefined }}
        onPress={() => onSelect(actor)}
        trailing={renderTrailing(actor)}
      />
    ),
    extraData: renderTrailing,
    keyboardDismissMode: 'on-drag',
    ListHeaderComponent: (
      <View>
        {renderHeader?.(prefix)}
        <SectionLabel title={prefix ? 'People' : 'People you follow'} />
      </View>
    ),
  };

  return (
    <View className="flex-1 pt-3">
      <SearchField placeholder="Search people" value={searchText} onChangeText={setSearchText} />
      {prefix ? (
        <MatchingActorList prefix={prefix} {...listProps} />
      ) : (
        <FollowedActorList {...listProps} />
      )}
    </View>
  );
}
