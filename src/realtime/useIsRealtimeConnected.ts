import { useStore } from 'zustand';

import { useAccountScope } from '@/auth/AccountScope';

import { getRealtimeConnection } from './connection';

export function useIsRealtimeConnected(): boolean {
  const { statusStore } = getRealtimeConnection(useAccountScope());
  return useStore(statusStore, (status) => status.isConnected);
}
