import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ContentFilterChange, ContentFilters } from '@/api/generated/types.gen';
import { zContentFilterChange } from '@/api/generated/zod.gen';
import {
  changeContentFilter,
  CONTENT_FILTERS_QUERY_KEY,
  getContentFiltersQueryOptions,
} from '@/api/moderation';
import { useAccountScope } from '@/auth/AccountScope';
import { showErrorToast } from '@/components/toast';
import { refreshModeratedContent } from '@/features/posts/moderation/refreshModeratedContent';

interface ContentFilterState {
  query: UseQueryResult<ContentFilters>;
  /** Includes the pending changes, so a change shows at once and a failed one disappears. */
  filters: ContentFilters | undefined;
  changeFilter: (change: ContentFilterChange) => void;
}

function applyChange(filters: ContentFilters, change: ContentFilterChange): ContentFilters {
  if (change.type === 'adultContent')
    return { ...filters, isAdultContentEnabled: change.isEnabled };

  const labels = filters.labels.map((filter) =>
    filter.label === change.label && filter.labelerDid === change.labelerDid
      ? { ...filter, visibility: change.visibility }
      : filter,
  );
  return { ...filters, labels };
}

export function useContentFilters(): ContentFilterState {
  const scope = useAccountScope();
  const query = useQuery(getContentFiltersQueryOptions(scope.api));

  const { mutate } = useMutation({
    mutationKey: CONTENT_FILTERS_QUERY_KEY,
    scope: { id: 'contentFilters' },
    mutationFn: (change: ContentFilterChange) => changeContentFilter(scope.api, change),
    onMutate: () => scope.queryClient.cancelQueries({ queryKey: CONTENT_FILTERS_QUERY_KEY }),
    onSuccess: (_result, change) => {
      scope.queryClient.setQueryData<ContentFilters>(
        CONTENT_FILTERS_QUERY_KEY,
        (filters) => filters && applyChange(filters, change),
      );
      refreshModeratedContent(scope);
    },
    onError: showErrorToast,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: CONTENT_FILTERS_QUERY_KEY, status: 'pending' },
    select: ({ state }) => zContentFilterChange.parse(state.variables),
  });

  const filters = query.data && pendingChanges.reduce(applyChange, query.data);
  return { query, filters, changeFilter: mutate };
}
