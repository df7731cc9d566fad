import type { AccountScope } from '@/auth/AccountScope';
import { getDeviceId, getDeviceType } from '@/storage/deviceIdentity';
import { getPositionStore } from '@/storage/timelineStorage';

import type { Anchor } from './anchor';
import { getTimelineStore } from './timelineStore';
import { cacheWindow } from './timelineWindow';

/** Saves a position that the user chose at `scrolledAtMs`. `useTimelineSync` then sends it. */
export function savePosition(scope: AccountScope, anchor: Anchor, scrolledAtMs = Date.now()): void {
  const position = {
    ...anchor,
    updatedAt: new Date(scrolledAtMs).toISOString(),
    deviceId: getDeviceId(),
    deviceType: getDeviceType(),
  };
  getTimelineStore(scope.did).setState({ hasScrolled: true });
  getPositionStore(scope.did).setState({ position, isPending: true });
  cacheWindow(scope);
}
