import { activateAccount } from './accounts';
import { useResetToHome } from './useResetToHome';

/** Returns a function that opens Home as `did` and discards the previous account's screens. */
export function useSwitchAccount(): (did: string) => void {
  const resetToHome = useResetToHome();

  return (did) => {
    activateAccount(did);
    resetToHome();
  };
}
