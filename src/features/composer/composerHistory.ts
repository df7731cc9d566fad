import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { buildAccountKey } from '@/storage/deviceStorage';
import { memoizeByAccount } from '@/storage/instanceCache';
import { createPersistedStore } from '@/storage/persistedStore';
import { getLanguageCode } from '@/utils/languages';

const MAX_RECENT_TAG_COUNT = 50;

/** The account's latest choice of languages, and the tags that it posted, newest first. */
export const getComposerHistoryStore = memoizeByAccount((did) =>
  createPersistedStore({
    key: buildAccountKey(did, 'composerHistory'),
    schema: z.object({ langs: z.array(z.string()), recentTags: z.array(z.string()) }),
    initialState: {
      langs: [getLanguageCode(getLocales()[0].languageCode ?? 'en')],
      recentTags: [],
    },
  }),
);

/** Keeps the first spelling of each tag, because tags ignore case. */
export function deduplicateTags(tags: string[]): string[] {
  const lowercaseTags = tags.map((tag) => tag.toLowerCase());
  return tags.filter((tag, index) => lowercaseTags.indexOf(tag.toLowerCase()) === index);
}

export function addRecentTags(did: string, tags: string[]): void {
  getComposerHistoryStore(did).setState(({ recentTags }) => ({
    recentTags: deduplicateTags([...tags, ...recentTags]).slice(0, MAX_RECENT_TAG_COUNT),
  }));
}
