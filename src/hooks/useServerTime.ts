import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { getClockStore } from '@/api/serverClock';

const TICK_INTERVAL_MS = 30_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** All subscribers share one timer, which runs only while there are any. */
function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

function getTickTime(): number {
  return Math.ceil(Date.now() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS;
}

/** The current time on the server's clock in epoch milliseconds, updated every 30 seconds. */
export function useServerTime(): number {
  const offsetMs = useStore(getClockStore(), (clock) => clock.offsetMs);
  return useSyncExternalStore(subscribeToTicks, getTickTime) + offsetMs;
}
