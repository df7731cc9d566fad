import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '@/api/ApiError';
import type { PushCategory } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { showErrorToast, showFailureToast } from '@/components/toast';
import { useSetting } from '@/hooks/useSetting';
import { useServices } from '@/services/DeviceServices';
import { getSettingsStore } from '@/storage/settings';

import { PUSH_MUTATION_SCOPE, syncPushRegistration } from './syncPushRegistration';

const PERMISSION_QUERY_KEY = ['push', 'permission'];

interface CategoryChange {
  category: PushCategory;
  isEnabled: boolean;
}

interface PushToggle {
  /** Shows the change at once, and reverts it if permission is denied or registering fails. */
  changeCategory: (change: CategoryChange) => void;
  /** Whether the user wants alerts that the system does not allow. */
  isPermissionMissing: boolean;
}

function storeChange(did: string, { category, isEnabled }: CategoryChange): void {
  getSettingsStore(did).setState(({ pushPrefs }) => ({
    pushPrefs: { ...pushPrefs, [category]: isEnabled },
  }));
}

function revertChange(did: string, change: CategoryChange): void {
  storeChange(did, { ...change, isEnabled: !change.isEnabled });
}

function showRegistrationError(error: Error): void {
  if (error instanceof ApiError) showErrorToast(error);
  else showFailureToast("Couldn't set up alerts on this device.");
}

export function usePushToggle(): PushToggle {
  const scope = useAccountScope();
  const { push } = useServices();
  const hasEnabledCategory = Object.values(useSetting('pushPrefs')).includes(true);
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  const { data: hasPermission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.hasPermission(),
    networkMode: 'always',
    staleTime: 0,
    refetchOnWindowFocus: true,
  });

  async function requestPermission(): Promise<boolean> {
    const isGranted = await push.requestPermission();
    scope.queryClient.setQueryData(PERMISSION_QUERY_KEY, isGranted);
    setHasRequestedPermission(true);
    return isGranted;
  }

  const { mutate: changeCategory } = useMutation({
    scope: PUSH_MUTATION_SCOPE,
    onMutate: (change: CategoryChange) => storeChange(scope.did, change),
    mutationFn: async (change) => {
      if (change.isEnabled && !(await requestPermission())) revertChange(scope.did, change);
      else await syncPushRegistration(scope, push);
    },
    onError: (error, change) => {
      revertChange(scope.did, change);
      showRegistrationError(error);
    },
  });

  return {
    changeCategory,
    isPermissionMissing: hasPermission === false && (hasEnabledCategory || hasRequestedPermission),
  };
}
