import type { LegendListRef } from '@legendapp/list/react-native';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import type { RefObject } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAccountScope } from '@/auth/AccountScope';
import { useAppStateChange } from '@/hooks/useAppStateChange';

import type { Anchor } from './anchor';
import { savePosition } from './savePosition';
import { findMatchingRow } from './timelineRows';
import type { TimelineRow } from './timelineRows';
import { getTimelineStore } from './timelineStore';
import type { TimelineWindow } from './timelineStore';
import { isUserScroll, readViewportAnchor } from './viewportAnchor';

const POSITION_SAVE_DELAY_MS = 2000;

interface PositionTracking {
  listProps: Record<'onReady' | 'onScroll' | 'onUserScroll', () => void>;
  /** Saves a scroll that is still within the delay. */
  flushPosition: () => void;
}

/** Follows the viewport, and saves it once the user's scrolling has stopped. */
export function usePositionTracking(
  listRef: RefObject<LegendListRef | null>,
  rows: TimelineRow[],
  timelineWindow: TimelineWindow,
): PositionTracking {
  const scope = useAccountScope();
  const timelineStore = getTimelineStore(scope.did);
  const isReadyRef = useRef(false);
  const hasGestureRef = useRef(false);
  const restingAnchorRef = useRef<Anchor | null>(null);

  const saveAfterDelay = useDebouncedCallback((anchor: Anchor, scrolledAtMs: number) => {
    // A jump unmounts this list, and that flush must not overwrite the jump's position.
    if (timelineStore.getState().timelineWindow !== timelineWindow) return;

    const restingAnchor = restingAnchorRef.current;
    // Removing the resting item changes the anchor without any input.
    const startAnchor =
      restingAnchor && findMatchingRow(rows, restingAnchor) ? restingAnchor : null;
    if (isUserScroll(startAnchor, anchor, hasGestureRef.current)) {
      savePosition(scope, anchor, scrolledAtMs);
    }
    restingAnchorRef.current = anchor;
    hasGestureRef.current = false;
  }, POSITION_SAVE_DELAY_MS);

  // The cleanup also runs when another screen opens, such as Catch up, which reads the position.
  useFocusEffect(useCallback(() => () => saveAfterDelay.flush(), [saveAfterDelay]));

  useAppStateChange((isForeground) => {
    if (isForeground) return;
    saveAfterDelay.flush();
    timelineStore.setState({ hasScrolled: false });
  });

  function updateViewport(): Anchor | null {
    const viewport = listRef.current && readViewportAnchor(listRef.current.getState());
    if (viewport) timelineStore.setState({ viewport });
    return viewport;
  }

  function handleReady(): void {
    isReadyRef.current = true;
    restingAnchorRef.current = updateViewport();
  }

  function handleScroll(): void {
    const viewport = isReadyRef.current && updateViewport();
    if (viewport) saveAfterDelay(viewport, Date.now());
  }

  function handleUserScroll(): void {
    hasGestureRef.current = true;
    timelineStore.setState({ hasScrolled: true });
  }

  return {
    listProps: { onReady: handleReady, onScroll: handleScroll, onUserScroll: handleUserScroll },
    flushPosition: saveAfterDelay.flush,
  };
}
