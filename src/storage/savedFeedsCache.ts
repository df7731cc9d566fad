import { zSavedFeedList } from '@/api/generated/zod.gen';

import { buildCacheKey } from './deviceStorage';
import { memoizeByAccount } from './instanceCache';
import { createPersistedStore } from './persistedStore';

/** The saved feeds as the backend last confirmed them. `items` is absent before the first read. */
export const getSavedFeedsCacheStore = memoizeByAccount((did) =>
  createPersistedStore({
    key: buildCacheKey(did, 'savedFeeds'),
    schema: zSavedFeedList.partial(),
    initialState: {},
  }),
);
