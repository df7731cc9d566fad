import type { BacklogEntry } from './backlog-entry.js';
import { rankPeople } from './catch-up.mapper.js';
import type { CatchUpItemsQuery, CatchUpSection } from './catch-up.validation.js';
import { getLinkKey } from './shared-links.js';

const MAX_RARE_POSTER_POST_COUNT = 2;

function selectRarePosts(entries: BacklogEntry[], viewerDid: string): BacklogEntry[] {
  const rarePosterDids = new Set(
    rankPeople(entries)
      .filter(({ postCount }) => postCount <= MAX_RARE_POSTER_POST_COUNT)
      .map(({ actor }) => actor.did),
  );
  rarePosterDids.delete(viewerDid);
  return entries.filter(({ actor, isRepost }) => !isRepost && rarePosterDids.has(actor.did));
}

function selectSection(
  entries: BacklogEntry[],
  section: CatchUpSection,
  viewerDid: string,
): BacklogEntry[] {
  switch (section) {
    case 'mostLiked':
      return entries.toSorted((first, second) => second.likeCount - first.likeCount);
    case 'rarePosters':
      return selectRarePosts(entries, viewerDid);
    case 'media':
      return entries.filter((entry) => entry.hasMedia);
  }
}

/** Keeps the oldest entry of each post that moderation does not collapse. */
function selectHighlights(entries: BacklogEntry[]): BacklogEntry[] {
  const expandedEntries = entries.filter((entry) => !entry.isCollapsed);
  return [...new Map(expandedEntries.map((entry) => [entry.postUri, entry])).values()];
}

export function selectEntries(
  entries: BacklogEntry[],
  { section, actorDid, linkUri }: CatchUpItemsQuery,
  viewerDid: string,
): BacklogEntry[] {
  const candidates = section
    ? selectHighlights(selectSection(entries, section, viewerDid))
    : entries;
  const linkKey = linkUri && getLinkKey(linkUri);
  return candidates
    .filter(({ actor }) => !actorDid || actor.did === actorDid)
    .filter(({ link }) => !linkKey || (link && getLinkKey(link.uri) === linkKey));
}
