import type { UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { ApiClient } from './client';
import type { ArchiveRequest, ThreadArchive } from './generated/types.gen';
import { zThreadArchive, zThreadArchiveList } from './generated/zod.gen';

const PATH = '/archives';
/** The backend copies every image of the thread before it answers. */
const CREATE_TIMEOUT_MS = 120_000;

export const ARCHIVES_QUERY_KEY = ['archives'];

export function getArchivesQueryOptions(api: ApiClient): UseQueryOptions<ThreadArchive[]> {
  return {
    queryKey: ARCHIVES_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const { items } = await api.request({ path: PATH, schema: zThreadArchiveList, signal });
      return items;
    },
  };
}

export function createArchive(api: ApiClient, body: ArchiveRequest): Promise<ThreadArchive> {
  return api.request({
    method: 'POST',
    path: PATH,
    body,
    schema: zThreadArchive,
    timeoutMs: CREATE_TIMEOUT_MS,
  });
}

export function deleteArchive(api: ApiClient, id: string): Promise<void> {
  return api.request({
    method: 'DELETE',
    path: `${PATH}/${encodeURIComponent(id)}`,
    schema: z.void(),
  });
}
