import { NETWORK_URL } from './environment';
import { controlNetwork, postJson, putRecords } from './network';
import type { TestUser } from './network';

/** Creates a feed generator that serves "Item 1 in name…" and so on, newest first. */
export async function createFeed(creator: TestUser, name: string, postCount: number) {
  const [{ uri }] = await putRecords(creator, 'app.bsky.feed.generator', [
    { did: 'did:web:feeds.test', displayName: name },
  ]);
  const substring = `in ${name} by ${creator.handle}`;
  const posts = Array.from({ length: postCount }, (_, index) => ({
    text: `Item ${index + 1} ${substring}`,
    createdAt: new Date(Date.now() - (index + 1) * 60_000).toISOString(),
  }));
  await putRecords(creator, 'app.bsky.feed.post', posts);
  await controlNetwork('defineFeed', { generatorUri: uri, substring });
  return uri;
}

/** Pins feeds as another app would. The backend caches preferences, so call it before signing in. */
export async function pinFeeds(user: TestUser, feedUris: string[]) {
  const items = feedUris.map((value) => ({ id: value, type: 'feed', value, pinned: true }));
  const preferences = [{ $type: 'app.bsky.actor.defs#savedFeedsPrefV2', items }];
  await postJson(
    `${NETWORK_URL}/xrpc/app.bsky.actor.putPreferences`,
    { preferences },
    user.accessJwt,
  );
}
