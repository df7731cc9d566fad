import { z } from 'zod';
import { useStore } from 'zustand';

import type { Post } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { buildLenientListSchema } from '@/storage/buildLenientListSchema';
import { buildCacheKey } from '@/storage/deviceStorage';
import { memoizeByAccount } from '@/storage/instanceCache';
import { createPersistedStore } from '@/storage/persistedStore';

const MAX_CHANGE_COUNT = 50;

const changeSchema = z.object({
  parentUri: z.string(),
  /** 1 for a published reply, -1 for a deleted one. */
  delta: z.number(),
  /** The server time before the write. A copy of the parent that is fetched later includes it. */
  requestedAtMs: z.number(),
});

type ReplyCountChange = z.infer<typeof changeSchema>;

/** Stored, because the cached pages of Following keep their counts across launches. */
const getChangeStore = memoizeByAccount((did) =>
  createPersistedStore({
    key: buildCacheKey(did, 'replyCountChanges'),
    schema: z.object({ changes: buildLenientListSchema(changeSchema) }),
    initialState: { changes: [] },
  }),
);

export function recordReplyCountChange(did: string, change: ReplyCountChange): void {
  getChangeStore(did).setState(({ changes }) => ({
    changes: [...changes, change].slice(-MAX_CHANGE_COUNT),
  }));
}

function countReplies(post: Post, changes: ReplyCountChange[]): number {
  const replyCount = changes
    .filter(({ parentUri }) => parentUri === post.uri)
    .filter(({ requestedAtMs }) => requestedAtMs > Date.parse(post.fetchedAt))
    .reduce((count, { delta }) => count + delta, post.replyCount);
  return Math.max(0, replyCount);
}

/** Includes the replies that the user has published or deleted since `post` was fetched. */
export function useReplyCount(post: Post): number {
  const store = getChangeStore(useAccountScope().did);
  return useStore(store, ({ changes }) => countReplies(post, changes));
}
