import { queryOptions } from '@tanstack/react-query';
import type { UnusedSkipTokenOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { ApiClient } from './client';
import type {
  ActorPage,
  ConnectionType,
  Profile,
  ProfileFeedPage,
  ProfileTab,
  ProfileUpdate,
} from './generated/types.gen';
import { zActorPage, zProfile, zProfileFeedPage } from './generated/zod.gen';
import { buildPagedQueryOptions } from './paging';
import type { PagedQueryOptions } from './paging';

function getProfilePath(actor: string): string {
  return `/profiles/${encodeURIComponent(actor)}`;
}

/** `actor` is a DID or a handle. */
export function getProfileQueryOptions(
  api: ApiClient,
  actor: string,
): UnusedSkipTokenOptions<Profile> {
  return queryOptions<Profile>({
    queryKey: ['profile', actor],
    queryFn: ({ signal }) => api.request({ path: getProfilePath(actor), schema: zProfile, signal }),
  });
}

export function getProfileFeedQueryOptions(
  api: ApiClient,
  did: string,
  tab: ProfileTab,
): PagedQueryOptions<ProfileFeedPage> {
  const path = `${getProfilePath(did)}/feeds/${tab}`;
  return buildPagedQueryOptions(api, ['profileFeed', did, tab], { path, schema: zProfileFeedPage });
}

export function getConnectionsQueryOptions(
  api: ApiClient,
  did: string,
  type: ConnectionType,
): PagedQueryOptions<ActorPage> {
  const request = { path: `${getProfilePath(did)}/connections/${type}`, schema: zActorPage };
  return buildPagedQueryOptions(api, ['profileConnections', did, type], request);
}

export function updateProfile(api: ApiClient, body: ProfileUpdate): Promise<void> {
  return api.request({ method: 'PATCH', path: '/profile', body, schema: z.void() });
}
