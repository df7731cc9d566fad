import { useEffect } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { activateAccount, useAccounts } from '@/auth/accounts';
import { AccountProvider } from '@/auth/AccountScope';
import { revokePendingSessions } from '@/auth/sessionRevocation';
import { useSwitchAccount } from '@/auth/useSwitchAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/DeviceServices';

import { SignInScreen } from './SignInScreen';

/** Completes the sign-outs that happened offline. */
function usePendingRevocations(): void {
  const services = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) void revokePendingSessions(services);
  }, [services, isOnline]);
}

/**
 * Renders its children as the active account. Without a session, Sign-in replaces them on the same
 * route, so a link that was opened meanwhile continues afterwards.
 */
export function AccountGate({ children }: PropsWithChildren): ReactNode {
  const account = useAccounts().find(({ isActive }) => isActive);
  const switchAccount = useSwitchAccount();
  usePendingRevocations();

  if (account && !account.isSessionRevoked) {
    return <AccountProvider account={account}>{children}</AccountProvider>;
  }

  function handleSignedIn(did: string): void {
    if (account && account.did !== did) switchAccount(did);
    else activateAccount(did);
  }

  return <SignInScreen key={account?.did} revokedDid={account?.did} onSignedIn={handleSignedIn} />;
}
