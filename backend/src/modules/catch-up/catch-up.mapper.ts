import { countActivity } from './activity.js';
import type { BacklogEntry } from './backlog-entry.js';
import type { Backlog } from './backlog.js';
import type { CatchUp, CatchUpDigest, CatchUpPerson } from './catch-up.validation.js';
import { rankLinks } from './shared-links.js';

export function rankPeople(entries: BacklogEntry[]): CatchUpPerson[] {
  const peopleByDid = new Map<string, CatchUpPerson>();
  for (const { actor } of entries) {
    const postCount = (peopleByDid.get(actor.did)?.postCount ?? 0) + 1;
    peopleByDid.set(actor.did, { actor, postCount });
  }
  return [...peopleByDid.values()].sort((first, second) => second.postCount - first.postCount);
}

function mapDigest(backlog: Backlog): CatchUpDigest {
  const entries = [...backlog.entriesByKey.values()];
  const sortTimes = entries.map((entry) => entry.sortedAt);
  const isTruncated = backlog.status === 'truncated';
  const since = isTruncated ? backlog.scannedUntil : backlog.target.sortedAt;
  return {
    postCount: entries.length,
    since,
    isTruncated,
    activity: countActivity(sortTimes, since, backlog.startedAt),
    people: rankPeople(entries),
    links: rankLinks(entries),
  };
}

function getProgress({ startedAt, scannedUntil, target }: Backlog): number {
  const scannedMs = Date.parse(startedAt) - Date.parse(scannedUntil);
  const spanMs = Date.parse(startedAt) - Date.parse(target.sortedAt);
  return spanMs > 0 ? scannedMs / spanMs : 0;
}

export function mapCatchUp(id: string, backlog: Backlog): CatchUp {
  const scannedPostCount = backlog.entriesByKey.size;
  if (backlog.status === 'scanning') {
    return { id, scannedPostCount, progress: getProgress(backlog) };
  }
  return { id, scannedPostCount, progress: 1, digest: mapDigest(backlog) };
}
