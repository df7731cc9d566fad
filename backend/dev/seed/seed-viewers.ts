import { LISTS } from './content/feeds.js';
import { type SeedViewer, VIEWERS } from './content/viewers.js';
import type { SeedContext } from './seed-context.js';

function buildPreferences(
  context: SeedContext,
  { pinnedFeedKeys, mutedWords, allowsAdultContent = false }: SeedViewer,
): Record<string, unknown>[] {
  const pinnedFeeds = pinnedFeedKeys.map((key) => ({
    id: key,
    type: LISTS.some((list) => list.key === key) ? 'list' : 'feed',
    value: context.getRef(key).uri,
    pinned: true,
  }));
  return [
    {
      $type: 'app.bsky.actor.defs#savedFeedsPrefV2',
      items: [
        { id: 'following', type: 'timeline', value: 'following', pinned: true },
        ...pinnedFeeds,
      ],
    },
    {
      $type: 'app.bsky.actor.defs#mutedWordsPref',
      items: mutedWords.map((value) => ({
        id: value,
        value,
        targets: ['content', 'tag'],
        actorTarget: 'all',
      })),
    },
    { $type: 'app.bsky.actor.defs#personalDetailsPref', birthDate: '1991-04-12T00:00:00.000Z' },
    { $type: 'app.bsky.actor.defs#adultContentPref', enabled: allowsAdultContent },
  ];
}

export function seedViewers(context: SeedContext): void {
  for (const viewer of VIEWERS) {
    const did = context.getDid(viewer.username);
    context.target.putPreferences(did, buildPreferences(context, viewer));
    context.target.setNotificationsSeenAt(
      did,
      context.getTimestamp(viewer.notificationsSeenMinutesAgo),
    );
    for (const key of viewer.bookmarkKeys) context.target.addBookmark(did, context.getRef(key));
  }
}
