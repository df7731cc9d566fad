import { useEffect } from 'react';

import { useAccountScope, useCurrentAccount } from '@/auth/AccountScope';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';

import { getRealtimeConnection } from './connection';

/** Leaves the first screen time to render before the socket's work begins. */
const START_DELAY_MS = 500;

/** Keeps the account's socket connected while the app is online and in the foreground. */
export function useRealtimeConnection(): void {
  const connection = getRealtimeConnection(useAccountScope());
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  // It changes when the user signs in again with another password, which starts a new session.
  const { hasChatAccess } = useCurrentAccount();

  useEffect(() => {
    if (!isOnline || !isForeground) return undefined;

    let stopConnection: (() => void) | undefined;
    const timer = setTimeout(() => {
      stopConnection = connection.start();
    }, START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      stopConnection?.();
    };
  }, [connection, isOnline, isForeground, hasChatAccess]);
}
