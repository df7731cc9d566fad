import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';
import type {
  ActorPage,
  Relationship,
  RelationshipType,
  RestrictionType,
} from './generated/types.gen';
import { zActorPage, zRelationship } from './generated/zod.gen';
import { cursorPagingOptions } from './paging';

export interface RelationshipChange {
  type: RelationshipType;
  did: string;
  isActive: boolean;
}

export function sendRelationshipChange(
  api: ApiClient,
  { type, did, isActive }: RelationshipChange,
): Promise<Relationship> {
  const path = `/relationships/${type}/${encodeURIComponent(did)}`;
  return api.request({ method: isActive ? 'PUT' : 'DELETE', path, schema: zRelationship });
}

export function getRestrictedActorsQueryOptions(
  api: ApiClient,
  type: RestrictionType,
): UseInfiniteQueryOptions<
  ActorPage,
  Error,
  InfiniteData<ActorPage>,
  QueryKey,
  string | undefined
> {
  const path = `/relationships/${type}`;
  return {
    ...cursorPagingOptions,
    queryKey: ['restrictedActors', type],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.request({ path, query: { cursor }, schema: zActorPage, signal }),
    // A row stays after its restriction is lifted, so that it can be restored, until the next visit.
    gcTime: 0,
  };
}
