import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import type { GroupMember } from '@/api/generated/types.gen';
import { getMembersQueryOptions } from '@/api/groups';
import { flattenPages } from '@/api/paging';
import { useAccountScope } from '@/auth/AccountScope';

interface MembersState {
  query: UseInfiniteQueryResult;
  members: GroupMember[];
}

export function useMembers(convoId: string, memberCount = 0): MembersState {
  const query = useInfiniteQuery({
    ...getMembersQueryOptions(useAccountScope().api, convoId, memberCount),
    enabled: memberCount > 0,
    placeholderData: keepPreviousData,
  });
  return { query, members: flattenPages(query.data?.pages, ({ did }) => did) };
}
