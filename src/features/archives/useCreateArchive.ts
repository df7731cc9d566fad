import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { ARCHIVES_QUERY_KEY, createArchive } from '@/api/archives';
import type { ArchiveRequest, ThreadArchive } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';

export function useCreateArchive(): UseMutationResult<ThreadArchive, Error, ArchiveRequest> {
  const { api, queryClient } = useAccountScope();

  return useMutation({
    mutationFn: (request) => createArchive(api, request),
    onSuccess: () => AccessibilityInfo.announceForAccessibility('Your archive is ready'),
    // A request whose response was lost may have created an archive too.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ARCHIVES_QUERY_KEY }),
  });
}
