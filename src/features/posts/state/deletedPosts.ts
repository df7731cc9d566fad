import { z } from 'zod';
import { useStore } from 'zustand';

import { useAccountScope } from '@/auth/AccountScope';
import { buildAccountKey } from '@/storage/deviceStorage';
import { memoizeByAccount } from '@/storage/instanceCache';
import { createPersistedStore } from '@/storage/persistedStore';

const MAX_POST_COUNT = 200;

/** Stored, because the cached pages of Following keep a deleted post across launches. */
const getDeletedPostsStore = memoizeByAccount((did) =>
  createPersistedStore({
    key: buildAccountKey(did, 'deletedPosts'),
    schema: z.object({ postUris: z.array(z.string().catch('')) }),
    initialState: { postUris: [] },
  }),
);

export function markPostDeleted(did: string, postUri: string): void {
  getDeletedPostsStore(did).setState(({ postUris }) => ({
    postUris: [...postUris, postUri].slice(-MAX_POST_COUNT),
  }));
}

/** The posts that the user deleted on this device, which a list must drop from its pages. */
export function useDeletedPostUris(): ReadonlySet<string> {
  const { postUris } = useStore(getDeletedPostsStore(useAccountScope().did));
  return new Set(postUris);
}
