import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, useState } from 'react';
import type { RefObject } from 'react';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { findReadingKey } from './readingLine';
import type { ThreadRow } from './threadRows';

export interface ReplyHighlight {
  /** A store, so that moving the highlight renders two rows instead of the list. */
  store: StoreApi<{ key: string | undefined }>;
  /** Highlights a reply until it leaves the viewport or the user drags the list. */
  selectReply: (key: string) => void;
}

interface ReplyHighlightTracking {
  highlight: ReplyHighlight;
  listProps: Record<'onScroll' | 'onScrollBeginDrag', () => void>;
}

export function useReplyHighlight(
  listRef: RefObject<LegendListRef | null>,
  rows: ThreadRow[],
): ReplyHighlightTracking {
  const firstReplyKey = rows.find((row) => row.type === 'reply')?.key;
  const [store] = useState(() => createStore(() => ({ key: firstReplyKey })));
  const selectedKeyRef = useRef<string>(undefined);

  useEffect(() => {
    const { key } = store.getState();
    if (!rows.some((row) => row.key === key)) store.setState({ key: firstReplyKey });
  }, [store, rows, firstReplyKey]);

  function selectReply(key: string): void {
    selectedKeyRef.current = key;
    store.setState({ key });
  }

  function clearSelection(): void {
    selectedKeyRef.current = undefined;
  }

  function handleScroll(): void {
    if (!listRef.current) return;
    const key = findReadingKey(listRef.current.getState(), selectedKeyRef.current);
    store.setState({ key: key ?? firstReplyKey });
  }

  return {
    highlight: { store, selectReply },
    listProps: { onScroll: handleScroll, onScrollBeginDrag: clearSelection },
  };
}
