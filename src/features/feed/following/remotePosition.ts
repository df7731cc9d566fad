import type { TimelinePosition } from '@/api/generated/types.gen';

interface RemotePositionContext {
  /** This device's position, with `updatedAt` on the server's clock. */
  local: TimelinePosition | null;
  lastRemoteUpdatedAt: string | null;
  deviceId: string;
  hasScrolled: boolean;
}

/** Decides what the backend's record means for this device's viewport. */
export function chooseRemoteAction(
  remote: TimelinePosition,
  { local, lastRemoteUpdatedAt, deviceId, hasScrolled }: RemotePositionContext,
): 'ignore' | 'jump' | 'offer' {
  if (remote.updatedAt === lastRemoteUpdatedAt) return 'ignore';

  const isNewer = !local || remote.updatedAt > local.updatedAt;
  // A newer record with this deviceId comes from a device that was restored from the same backup.
  if (remote.deviceId === deviceId && !isNewer) return 'ignore';
  return isNewer && !hasScrolled ? 'jump' : 'offer';
}
