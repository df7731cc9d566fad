import { useQueries, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Thread } from '@/api/generated/types.gen';
import { getPostQueryOptions } from '@/api/posts';
import { getRepliesQueryOptions, getThreadQueryOptions } from '@/api/threads';
import { useAccountScope } from '@/auth/AccountScope';
import { useDeletedPostUris } from '@/features/posts/state/deletedPosts';

import { buildInitialRows, buildThreadRows, markDeletedRows } from './threadRows';
import type { ThreadRow } from './threadRows';

export interface ThreadState {
  query: UseQueryResult<Thread>;
  /** Empty if neither the thread nor its focused post is cached. */
  rows: ThreadRow[];
  expandReplies: (postUri: string) => void;
}

export function useThread(postUri: string): ThreadState {
  const { api } = useAccountScope();
  const deletedUris = useDeletedPostUris();
  const query = useQuery(getThreadQueryOptions(api, postUri));
  const { data: thread, isLoading } = query;
  const { data: cachedPost } = useQuery({ ...getPostQueryOptions(api, postUri), enabled: false });

  const [expandedUris, setExpandedUris] = useState<string[]>([]);
  const expandedReplies = useQueries({
    queries: expandedUris.map((uri) => getRepliesQueryOptions(api, uri)),
    combine: (results) => results.map(({ data }) => data?.replies),
  });
  const expansions = new Map(expandedUris.map((uri, index) => [uri, expandedReplies[index]]));

  const initialRows = cachedPost ? buildInitialRows(cachedPost, isLoading) : [];
  const rows = thread ? buildThreadRows(thread, expansions) : initialRows;
  return {
    query,
    rows: markDeletedRows(rows, deletedUris),
    expandReplies: (uri) => setExpandedUris((uris) => (uris.includes(uri) ? uris : [...uris, uri])),
  };
}
