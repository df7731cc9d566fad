import { z } from 'zod';

import { zConversation } from '@/api/generated/zod.gen';

import { buildLenientListSchema } from './buildLenientListSchema';
import { buildCacheKey } from './deviceStorage';
import { memoizeByAccount } from './instanceCache';
import { createPersistedStore } from './persistedStore';

const conversationsSchema = buildLenientListSchema(zConversation).optional();

/** The top of the chat list and of the requests. A list is absent before its first read. */
export const getChatListCacheStore = memoizeByAccount((did) =>
  createPersistedStore({
    key: buildCacheKey(did, 'chatList'),
    schema: z.object({ accepted: conversationsSchema, request: conversationsSchema }),
    initialState: {},
  }),
);
