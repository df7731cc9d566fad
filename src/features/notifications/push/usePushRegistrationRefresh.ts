import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAccounts } from '@/auth/accounts';
import { getAccountScope } from '@/auth/AccountScope';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/DeviceServices';
import { getSettingsStore } from '@/storage/settings';

import { PUSH_MUTATION_SCOPE, syncPushRegistration } from './syncPushRegistration';

function hasPushSettings(did: string): boolean {
  return Object.keys(getSettingsStore(did).getState().pushPrefs).length > 0;
}

/**
 * Registers every signed-in account again on mount and on returning online, because the device's
 * token can change and a new session starts without a registration.
 */
export function usePushRegistrationRefresh(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const { mutate: syncAccount } = useMutation({
    mutationFn: (did: string) =>
      syncPushRegistration(getAccountScope(services, did), services.push),
    scope: PUSH_MUTATION_SCOPE,
  });

  useEffect(() => {
    if (!isOnline) return;
    for (const { did, isSessionRevoked } of getAccounts()) {
      if (!isSessionRevoked && hasPushSettings(did)) syncAccount(did);
    }
  }, [isOnline, syncAccount]);
}
