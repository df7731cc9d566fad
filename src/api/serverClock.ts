import { z } from 'zod';

import { memoizeByDevice } from '@/storage/instanceCache';
import { createPersistedStore } from '@/storage/persistedStore';

const TOLERANCE_MS = 250;

/** `offsetMs` is the server's clock minus the device's. */
export const getClockStore = memoizeByDevice(() =>
  createPersistedStore({
    key: 'clock',
    schema: z.object({ offsetMs: z.number() }),
    initialState: { offsetMs: 0 },
  }),
);

export function convertToServerTime(deviceTimeMs: number): number {
  return deviceTimeMs + getClockStore().getState().offsetMs;
}

export function getServerTime(): number {
  return convertToServerTime(Date.now());
}

/** Corrects the offset if it differs from this sample by more than the sample's uncertainty. */
export function recordServerTime(serverTimeMs: number, requestStartMs: number): void {
  const uncertaintyMs = (Date.now() - requestStartMs) / 2;
  const offsetMs = Math.round(serverTimeMs - (requestStartMs + uncertaintyMs));
  const store = getClockStore();
  if (Math.abs(offsetMs - store.getState().offsetMs) > uncertaintyMs + TOLERANCE_MS) {
    store.setState({ offsetMs });
  }
}
