import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { deleteAccountData } from '@/api/accountData';
import { useAccountScope } from '@/auth/AccountScope';
import { useSignOut } from '@/auth/useSignOut';
import { showErrorToast, showToast } from '@/components/toast';

export function useDeleteAccountData(): UseMutationResult<void, Error, void> {
  const { api, did } = useAccountScope();
  const signOut = useSignOut();

  return useMutation({
    mutationFn: () => deleteAccountData(api),
    onSuccess: async () => {
      await signOut(did);
      showToast({ message: 'Your data has been deleted.' });
    },
    onError: (error) => showErrorToast(error),
  });
}
