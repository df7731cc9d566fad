import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { ConnectionType } from '@/api/generated/types.gen';
import { getConnectionsQueryOptions } from '@/api/profiles';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { ActorList } from '@/features/posts/people/ActorList';

const CONNECTION_TEXTS = {
  followers: {
    title: 'Followers',
    empty: { title: 'No followers yet', message: 'People who follow this account appear here.' },
  },
  following: {
    title: 'Following',
    empty: { title: 'Not following anyone', message: 'People this account follows appear here.' },
  },
};

export function ConnectionsScreen({ did, type }: { did: string; type: ConnectionType }): ReactNode {
  const query = useInfiniteQuery(getConnectionsQueryOptions(useAccountScope().api, did, type));
  const { title, empty } = CONNECTION_TEXTS[type];

  return (
    <Screen header={<StackHeader title={title} />}>
      <ActorList query={query} emptyState={<EmptyState icon="people-outline" {...empty} />} />
    </Screen>
  );
}
