import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';
import type { Invite } from './generated/types.gen';
import { zInvite } from './generated/zod.gen';

function getInvitePath(code: string): string {
  return `/invites/${encodeURIComponent(code)}`;
}

export function getInviteQueryOptions(api: ApiClient, code: string): UseQueryOptions<Invite> {
  return {
    queryKey: ['invite', code],
    queryFn: ({ signal }) => api.request({ path: getInvitePath(code), schema: zInvite, signal }),
    gcTime: 0,
  };
}

export function joinGroup(api: ApiClient, code: string): Promise<Invite> {
  return api.request({
    method: 'PUT',
    path: `${getInvitePath(code)}/join-request`,
    schema: zInvite,
  });
}

export function withdrawJoinRequest(api: ApiClient, code: string): Promise<Invite> {
  return api.request({
    method: 'DELETE',
    path: `${getInvitePath(code)}/join-request`,
    schema: zInvite,
  });
}
