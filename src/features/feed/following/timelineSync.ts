import type { TimelinePosition } from '@/api/generated/types.gen';
import { fetchPosition, putPosition } from '@/api/position';
import { convertToServerTime, getServerTime } from '@/api/serverClock';
import type { AccountScope } from '@/auth/AccountScope';
import { getDeviceId } from '@/storage/deviceIdentity';
import { getSettingsStore } from '@/storage/settings';
import { getPositionStore } from '@/storage/timelineStorage';
import type { SavedPosition } from '@/storage/timelineStorage';

import { isSameItem } from './anchor';
import { chooseRemoteAction } from './remotePosition';
import { reportAnchorNotFound } from './timelineJumps';
import { getTimelineStore } from './timelineStore';
import { loadTopWindow, loadWindowAt, showWindow } from './timelineWindow';

function getPositionOnServerClock({ position, isPending }: SavedPosition): TimelinePosition | null {
  if (!position || !isPending) return position;
  const scrolledAtMs = convertToServerTime(Date.parse(position.updatedAt));
  // `scrolledAtMs` is in the future if the device's clock was set back after the scroll.
  const updatedAt = new Date(Math.min(scrolledAtMs, getServerTime())).toISOString();
  return { ...position, updatedAt };
}

function getRemoteAction(
  did: string,
  remote: TimelinePosition,
): ReturnType<typeof chooseRemoteAction> {
  const savedPosition = getPositionStore(did).getState();
  return chooseRemoteAction(remote, {
    local: getPositionOnServerClock(savedPosition),
    lastRemoteUpdatedAt: savedPosition.lastRemoteUpdatedAt,
    deviceId: getDeviceId(),
    hasScrolled: getTimelineStore(did).getState().hasScrolled,
  });
}

async function jumpToRemotePosition(
  scope: AccountScope,
  remote: TimelinePosition,
  signal: AbortSignal,
): Promise<void> {
  const content = await loadWindowAt(scope, remote, signal);
  if (!content) {
    reportAnchorNotFound();
    return;
  }
  const timelineStore = getTimelineStore(scope.did);
  const positionStore = getPositionStore(scope.did);
  const hasScrolledWhileLoading = timelineStore.getState().hasScrolled;
  if (hasScrolledWhileLoading) {
    positionStore.setState({ remoteOffer: remote });
    return;
  }
  const position = { ...remote, ...content.anchor };
  positionStore.setState({ position, isPending: false, remoteOffer: null });
  timelineStore.setState({ marker: position, returnAnchor: null });
  showWindow(scope, content);
}

async function applyRemotePosition(
  scope: AccountScope,
  remote: TimelinePosition | null,
  signal: AbortSignal,
): Promise<void> {
  if (!remote) return;
  const action = getRemoteAction(scope.did, remote);
  if (action === 'jump') await jumpToRemotePosition(scope, remote, signal);
  if (action === 'offer') getPositionStore(scope.did).setState({ remoteOffer: remote });
  getPositionStore(scope.did).setState({ lastRemoteUpdatedAt: remote.updatedAt });
}

async function sendPendingPosition(scope: AccountScope, signal: AbortSignal): Promise<void> {
  const store = getPositionStore(scope.did);
  const savedPosition = store.getState();
  const position = getPositionOnServerClock(savedPosition);
  if (!position || !savedPosition.isPending) return;

  const storedPosition = await putPosition(scope.api, position, signal);
  const isStillCurrent = store.getState().position === savedPosition.position;
  if (isStillCurrent) store.setState({ position, isPending: false });
  await applyRemotePosition(scope, storedPosition, signal);
}

/** Opens a window at the viewport if there is none, or if the replies setting has changed. */
async function restoreWindow(scope: AccountScope, signal: AbortSignal): Promise<void> {
  const timelineStore = getTimelineStore(scope.did);
  const { timelineWindow, viewport } = timelineStore.getState();
  if (timelineWindow?.includeReplies === getSettingsStore(scope.did).getState().unifiedReplies)
    return;

  const content = viewport && (await loadWindowAt(scope, viewport, signal));
  const hasMovedWhileLoading = timelineStore.getState().viewport !== viewport;
  if (hasMovedWhileLoading) return restoreWindow(scope, signal);
  if (!content) {
    showWindow(scope, await loadTopWindow(scope, signal));
    if (viewport) reportAnchorNotFound();
    return;
  }

  // If the saved item is gone, the position moves to its substitute, with the same updatedAt.
  const positionStore = getPositionStore(scope.did);
  const { position } = positionStore.getState();
  if (position && isSameItem(position, viewport)) {
    const restoredPosition = { ...position, ...content.anchor };
    positionStore.setState({ position: restoredPosition });
    timelineStore.setState({ marker: restoredPosition });
  }
  showWindow(scope, content);
}

/** Reads the remote position before any write, so that this device never erases unseen progress. */
export async function syncTimeline(scope: AccountScope, signal: AbortSignal): Promise<void> {
  if (getSettingsStore(scope.did).getState().cloudSync) {
    await applyRemotePosition(scope, await fetchPosition(scope.api, signal), signal);
    await sendPendingPosition(scope, signal);
  }
  await restoreWindow(scope, signal);
}
