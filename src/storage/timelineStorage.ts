import { z } from 'zod';

import { zFeedPage, zTimelinePosition } from '@/api/generated/zod.gen';

import { buildAccountKey, buildCacheKey } from './deviceStorage';
import { memoizeByAccount } from './instanceCache';
import { createPersistedStore } from './persistedStore';

const savedPositionSchema = z.object({
  position: zTimelinePosition.nullable(),
  /** True until the backend has the position. Until then `updatedAt` is on the device's clock. */
  isPending: z.boolean(),
  /** `updatedAt` of the latest backend record that this device has handled. */
  lastRemoteUpdatedAt: z.string().nullable(),
  /** Another device's position to continue from. After a local write the backend no longer has it. */
  remoteOffer: zTimelinePosition.nullable().catch(null),
});

export type SavedPosition = z.infer<typeof savedPositionSchema>;

/** The reading position. It has a key of its own, so that it outlives an evicted cache. */
export const getPositionStore = memoizeByAccount((did) =>
  createPersistedStore({
    key: buildAccountKey(did, 'position'),
    schema: savedPositionSchema,
    initialState: {
      position: null,
      isPending: false,
      lastRemoteUpdatedAt: null,
      remoteOffer: null,
    },
  }),
);

/** The contiguous pages of Following around the reading position, newest first. They never expire. */
export const getTimelineCacheStore = memoizeByAccount((did) =>
  createPersistedStore({
    key: buildCacheKey(did, 'following'),
    schema: z.object({ pages: z.array(zFeedPage), includeReplies: z.boolean() }),
    initialState: { pages: [], includeReplies: true },
  }),
);
