import type { Notification } from '@/api/generated/types.gen';

import { buildActor, buildPost, buildRelationship } from './fixtures';

const NEWEST_TIME_MS = Date.parse('2027-01-02T12:00:00Z');

/** A read like of `buildPost()` by person `index`, `index` minutes older than the newest. */
export function buildNotification(
  index: number,
  overrides: Partial<Notification> = {},
): Notification {
  const actor = buildActor({ did: `did:plc:person${index}`, displayName: `Person ${index}` });
  return {
    uri: `at://${actor.did}/app.bsky.feed.like/${index}`,
    reason: 'like',
    author: { ...actor, description: '', relationship: buildRelationship({ isFollowedBy: true }) },
    subjectUri: buildPost().uri,
    isRead: true,
    indexedAt: new Date(NEWEST_TIME_MS - index * 60_000).toISOString(),
    ...overrides,
  };
}
