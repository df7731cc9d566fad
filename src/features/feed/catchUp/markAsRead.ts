import type { AccountScope } from '@/auth/AccountScope';
import { getPositionStore } from '@/storage/timelineStorage';

import { createAnchor } from '../following/anchor';
import { savePosition } from '../following/savePosition';
import { getTimelineStore } from '../following/timelineStore';
import { loadTopWindow, showWindow } from '../following/timelineWindow';

/**
 * Moves Following and the saved position to the newest post. Following then offers "Back to where
 * you were", which restores both.
 */
export async function markAsRead(scope: AccountScope): Promise<void> {
  // The loaded window may predate posts that the digest counted, even if it was at the top.
  const topWindow = await loadTopWindow(scope);
  const { position } = getPositionStore(scope.did).getState();
  getTimelineStore(scope.did).setState(({ viewport }) => ({ returnAnchor: position ?? viewport }));
  showWindow(scope, topWindow);

  const newestItem = topWindow.pages[0]?.items[0];
  if (newestItem) savePosition(scope, createAnchor(newestItem));
}
