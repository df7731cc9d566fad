import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { getClockStore } from '@/api/serverClock';

const TICK_INTERVAL_MS = 30_000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getTickTime(): number {
  return Math.ceil(Date.now() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS;
}

/** The current time on the server's clock in epoch milliseconds, updated every 30 seconds. */
export function useServerTime(): number {
  const offsetMs = useStore(getClockStore(), (clock) => clock.offsetMs);
  return useSyncExternalStore(subscribeToTicks, getTickTime) + offsetMs;
}
