import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { RefObject } from 'react';

import { getServerTime } from '@/api/serverClock';
import { useAccountScope } from '@/auth/AccountScope';

import { getRowPost } from './threadRows';
import type { ThreadRow } from './threadRows';
import type { ReplyHighlight } from './useReplyHighlight';

/** Brings a reply that the user posts while the thread is open into view, and highlights it. */
export function useScrollToNewReply(
  listRef: RefObject<LegendListRef | null>,
  rows: ThreadRow[],
  highlight: ReplyHighlight,
): void {
  const { did } = useAccountScope();
  const [openedAt] = useState(() => new Date(getServerTime()).toISOString());
  const newReplyUri = rows
    .filter((row) => row.type === 'reply')
    .flatMap((row) => getRowPost(row) ?? [])
    .filter(({ author, createdAt }) => author.did === did && createdAt > openedAt)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .at(-1)?.uri;

  const showReply = useEffectEvent((uri: string) => {
    highlight.selectReply(uri);
    const index = rows.findIndex((row) => row.key === uri);
    void listRef.current?.scrollIndexIntoView({ index, animated: false });
  });
  useEffect(() => {
    if (newReplyUri) showReply(newReplyUri);
  }, [newReplyUri]);
}
