import type { ApiClient } from './client';
import type {
  ActorPage,
  Relationship,
  RelationshipType,
  RestrictionType,
} from './generated/types.gen';
import { zActorPage, zRelationship } from './generated/zod.gen';
import { buildPagedQueryOptions } from './paging';
import type { PagedQueryOptions } from './paging';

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
): PagedQueryOptions<ActorPage> {
  const request = { path: `/relationships/${type}`, schema: zActorPage };
  // A row stays after its restriction is removed, so that it can be restored, until the next visit.
  return { ...buildPagedQueryOptions(api, ['restrictedActors', type], request), gcTime: 0 };
}
