import { createStore } from 'zustand';

import { memoizeByAccount } from '@/storage/instanceCache';

/** The user's latest post. Following, which is never invalidated, loads newer posts on a change. */
export const getPublishedPostStore = memoizeByAccount(() =>
  createStore<{ uri?: string }>(() => ({})),
);
