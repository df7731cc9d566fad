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
    isCached: true,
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

export async function undoJumpToTop(scope: AccountScope, returnAnchor: Anchor): Promise<void> {
  const content = await loadWindowAt(scope, returnAnchor);
  getTimelineStore(scope.did).setState({ returnAnchor: null });
  if (!content?.anchor) return reportAnchorNotFound();

  showWindow(scope, content);
  const { position } = getPositionStore(scope.did).getState();
  if (!position || !isSameItem(position, content.anchor)) savePosition(scope, content.anchor);
}

export async function acceptRemoteOffer(
  scope: AccountScope,
  offer: TimelinePosition,
): Promise<void> {
  const content = await loadWindowAt(scope, offer);
  getPositionStore(scope.did).setState({ remoteOffer: null });
  if (!content?.anchor) return reportAnchorNotFound();

  getTimelineStore(scope.did).setState({ marker: { ...offer, ...content.anchor } });
  showWindow(scope, content);
  savePosition(scope, content.anchor);
}
