import { queryOptions } from '@tanstack/react-query';
import type { UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { ApiClient } from './client';
import type { PushRegistration, PushStatus } from './generated/types.gen';
import { zPushStatus } from './generated/zod.gen';

const REGISTRATION_PATH = '/push/registration';

export function getPushStatusQueryOptions(
  api: ApiClient,
): UseQueryOptions<PushStatus, Error, PushStatus, string[]> {
  return queryOptions({
    queryKey: ['push', 'status'],
    queryFn: ({ signal }) => api.request({ path: '/push/status', schema: zPushStatus, signal }),
  });
}

export function putPushRegistration(api: ApiClient, body: PushRegistration): Promise<void> {
  return api.request({ method: 'PUT', path: REGISTRATION_PATH, body, schema: z.void() });
}

export function deletePushRegistration(api: ApiClient): Promise<void> {
  return api.request({ method: 'DELETE', path: REGISTRATION_PATH, schema: z.void() });
}
