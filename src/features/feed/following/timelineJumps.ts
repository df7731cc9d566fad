import type { TimelinePosition } from '@/api/generated/types.gen';
import type { AccountScope } from '@/auth/AccountScope';
import { showToast } from '@/components/toast';
import { getPositionStore } from '@/storage/timelineStorage';

import { isSameItem } from './anchor';
import type { Anchor } from './anchor';
import { savePosition } from './savePosition';
import { selectPagesAround } from './timelinePages';
import { getLoadedPages } from './timelineQuery';
import { getTimelineStore } from './timelineStore';
import { loadTopWindow, loadWindowAt, showWindow } from './timelineWindow';
import type { WindowContent } from './timelineWindow';

export function reportAnchorNotFound(): void {
  showToast({ icon: 'help-circle-outline', message: "Couldn't find your spot" });
}

function findLoadedTop(scope: AccountScope): WindowContent | null {
  const { timelineWindow } = getTimelineStore(scope.did).getState();
  if (!timelineWindow) return null;
  const pages = getLoadedPages(scope, timelineWindow);
  if (!pages[0]?.isTop) return null;
  return {
    pages: selectPagesAround(pages, null),
    includeReplies: timelineWindow.includeReplies,
    anchor: null,
  };
}

/** Shows the newest posts without saving a position, and remembers the way back. */
export async function jumpToTop(scope: AccountScope): Promise<void> {
  const content = findLoadedTop(scope) ?? (await loadTopWindow(scope));
  getTimelineStore(scope.did).setState(({ viewport, returnAnchor }) => ({
    returnAnchor: viewport ?? returnAnchor,
    hasScrolled: true,
  }));
  showWindow(scope, content);
}

/** Returns the anchor that the list landed on, or null if it did not move. */
async function jumpToAnchor(scope: AccountScope, target: Anchor): Promise<Anchor | null> {
  const content = await loadWindowAt(scope, target);
  if (!content) {
    reportAnchorNotFound();
    return null;
  }
  showWindow(scope, content);
  return content.anchor;
}

export async function undoJumpToTop(scope: AccountScope, returnAnchor: Anchor): Promise<void> {
  const anchor = await jumpToAnchor(scope, returnAnchor);
  getTimelineStore(scope.did).setState({ returnAnchor: null });

  const { position } = getPositionStore(scope.did).getState();
  if (anchor && !(position && isSameItem(position, anchor))) savePosition(scope, anchor);
}

export async function acceptRemoteOffer(
  scope: AccountScope,
  offer: TimelinePosition,
): Promise<void> {
  const anchor = await jumpToAnchor(scope, offer);
  getTimelineStore(scope.did).setState({ remoteOffer: null, marker: { ...offer, ...anchor } });
  if (anchor) savePosition(scope, anchor);
}
