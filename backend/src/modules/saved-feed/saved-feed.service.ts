import type { AtUriString } from '@atproto/lex';

import type { AccountContext } from '../../shared/context.js';
import { fetchFeedSummaries, resolveFeedUri } from './feed-summary.service.js';
import {
  createSavedFeedEntry,
  readSavedFeedEntries,
  updateSavedFeedEntries,
} from './saved-feed-preference.js';
import { getFeedKind } from './saved-feed.mapper.js';
import { feedUriSchema } from './saved-feed.validation.js';
import type { SavedFeedList } from './saved-feed.validation.js';

/** Lists each feed generator and list once, however many entries other apps have stored for it. */
export async function listSavedFeeds(account: AccountContext): Promise<SavedFeedList> {
  const entries = await readSavedFeedEntries(account);
  const uris = [
    ...new Set(entries.flatMap(({ value }) => feedUriSchema.safeParse(value).data ?? [])),
  ];
  const summaries = await fetchFeedSummaries(account, uris);
  return {
    items: uris.map((uri) => ({
      uri,
      isPinned: entries.some(({ value, pinned }) => value === uri && pinned),
      summary: summaries.find((summary) => summary.uri === uri),
    })),
  };
}

/** Moves the entry to the end, so that a newly pinned feed is the last one in the strip. */
export async function saveFeed(
  account: AccountContext,
  feedUri: AtUriString,
  isPinned: boolean,
): Promise<void> {
  const value = await resolveFeedUri(account, feedUri);
  await updateSavedFeedEntries(account, (entries) => {
    const storedEntry = entries.find((entry) => entry.value === value);
    const savedEntry = storedEntry
      ? { ...storedEntry, pinned: isPinned }
      : createSavedFeedEntry({ type: getFeedKind(value), value, pinned: isPinned });
    return [...entries.filter((entry) => entry.value !== value), savedEntry];
  });
}

export async function removeSavedFeed(
  account: AccountContext,
  feedUri: AtUriString,
): Promise<void> {
  const value = await resolveFeedUri(account, feedUri);
  await updateSavedFeedEntries(account, (entries) =>
    entries.filter((entry) => entry.value !== value),
  );
}

/** Sorts the entries that `feedUris` names among their own indexes. Other entries do not move. */
export async function reorderSavedFeeds(
  account: AccountContext,
  feedUris: string[],
): Promise<void> {
  await updateSavedFeedEntries(account, (entries) => {
    const namedEntries = entries.filter(({ value }) => feedUris.includes(value));
    const sortedEntries = namedEntries.toSorted(
      (first, second) => feedUris.indexOf(first.value) - feedUris.indexOf(second.value),
    );
    const replacements = new Map(namedEntries.map((entry, index) => [entry, sortedEntries[index]]));
    return entries.map((entry) => replacements.get(entry) ?? entry);
  });
}
