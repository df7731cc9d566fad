import { randomUUID } from 'node:crypto';

import { app } from '@bsky/sdk/lexicons';

import { selectValidItems } from '../../network/lexicon-matching.js';
import { readCachedPreferences, updatePreferences } from '../../network/preferences.js';
import type { Preferences } from '../../network/preferences.js';
import type { AccountContext } from '../../shared/context.js';

const { savedFeed, savedFeedsPrefV2 } = app.bsky.actor.defs;

type SavedFeedEntry = app.bsky.actor.defs.SavedFeed;

function findPreference(
  preferences: Preferences,
): app.bsky.actor.defs.SavedFeedsPrefV2 | undefined {
  return preferences.findLast((preference) => savedFeedsPrefV2.isTypeOf(preference));
}

export function createSavedFeedEntry(fields: Omit<SavedFeedEntry, 'id'>): SavedFeedEntry {
  return { id: randomUUID(), ...fields };
}

export async function readSavedFeedEntries(account: AccountContext): Promise<SavedFeedEntry[]> {
  const preference = findPreference(await readCachedPreferences(account));
  return selectValidItems(savedFeed, preference?.items ?? []);
}

/** `update` receives every stored entry, including Following and entries of unknown types. */
export async function updateSavedFeedEntries(
  account: AccountContext,
  update: (entries: SavedFeedEntry[]) => SavedFeedEntry[],
): Promise<void> {
  await updatePreferences(account, (preferences) => {
    const stored = findPreference(preferences);
    // Other apps show Following only if it has an entry.
    const entries = stored?.items ?? [
      createSavedFeedEntry({ type: 'timeline', value: 'following', pinned: true }),
    ];
    const updated = savedFeedsPrefV2.build({ ...stored, items: update(entries) });
    return [...preferences.filter((preference) => preference !== stored), updated];
  });
}
