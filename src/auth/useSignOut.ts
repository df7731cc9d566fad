import { showErrorToast } from '@/components/toast';
import { useServices } from '@/services/DeviceServices';

import { signOut } from './signOut';
import { useResetToHome } from './useResetToHome';

/** Returns a function that signs `did` out without asking, and opens another account or Sign-in. */
export function useSignOut(): (did: string) => Promise<void> {
  const services = useServices();
  const resetToHome = useResetToHome();

  return (did) => {
    const dataRemoval = signOut(services, did);
    resetToHome();
    return dataRemoval.catch(showErrorToast);
  };
}
