import { queryOptions } from '@tanstack/react-query';
import type { UnusedSkipTokenOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';
import type { Thread, ThreadReplies } from './generated/types.gen';
import { zThread, zThreadReplies } from './generated/zod.gen';

export function getThreadQueryOptions(
  api: ApiClient,
  postUri: string,
): UnusedSkipTokenOptions<Thread> {
  const path = `/threads/${encodeURIComponent(postUri)}`;
  return queryOptions<Thread>({
    queryKey: ['thread', postUri],
    queryFn: ({ signal }) => api.request({ path, schema: zThread, signal }),
  });
}

export function getRepliesQueryOptions(
  api: ApiClient,
  postUri: string,
): UnusedSkipTokenOptions<ThreadReplies> {
  const path = `/threads/${encodeURIComponent(postUri)}/replies`;
  return queryOptions<ThreadReplies>({
    queryKey: ['thread', postUri, 'replies'],
    queryFn: ({ signal }) => api.request({ path, schema: zThreadReplies, signal }),
  });
}
