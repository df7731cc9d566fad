import { useMutation } from '@tanstack/react-query';

import { ARCHIVES_QUERY_KEY, deleteArchive } from '@/api/archives';
import type { ThreadArchive } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { confirmAction } from '@/components/dialog';
import { showErrorToast, showToast } from '@/components/toast';

/** The row stays until the backend confirms, because the archive is public until then. */
export function useDeleteArchive(): (id: string) => Promise<void> {
  const { api, queryClient } = useAccountScope();
  const { mutate } = useMutation({
    mutationFn: (id: string) => deleteArchive(api, id),
    onSuccess: (_result, deletedId) => {
      queryClient.setQueryData<ThreadArchive[]>(ARCHIVES_QUERY_KEY, (archives) =>
        archives?.filter(({ id }) => id !== deletedId),
      );
      showToast({ message: 'Archive deleted' });
    },
    onError: showErrorToast,
  });

  return async (id) => {
    const isConfirmed = await confirmAction({
      title: 'Delete this archive?',
      message: 'Its link will stop working for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) mutate(id);
  };
}
