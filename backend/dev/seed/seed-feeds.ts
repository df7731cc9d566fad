import { AtUri } from '@atproto/syntax';

import { FEEDS, LISTS, STARTER_PACK } from './content/feeds.js';
import type { SeedContext } from './seed-context.js';
import type { PublishedPost } from './seed-posts.js';

const FEED_SERVICE_DID = 'did:web:feeds.example';

export async function seedFeedGenerators(context: SeedContext): Promise<void> {
  for (const { key, owner, name, description, picture } of FEEDS) {
    const avatar = await context.uploadPicture(owner, picture);
    const fields = { did: FEED_SERVICE_DID, displayName: name, description, avatar };
    const ref = await context.putRecord(owner, 'app.bsky.feed.generator', fields, { rkey: key });
    context.refsByKey.set(key, ref);
  }
}

export async function seedLists(context: SeedContext): Promise<void> {
  for (const { key, owner, name, description, picture, members } of LISTS) {
    const ref = await context.putRecord(owner, 'app.bsky.graph.list', {
      purpose: 'app.bsky.graph.defs#curatelist',
      name,
      description,
      avatar: await context.uploadPicture(owner, picture),
    });
    context.refsByKey.set(key, ref);
    for (const member of members) {
      await context.putRecord(owner, 'app.bsky.graph.listitem', {
        list: ref.uri,
        subject: context.getDid(member),
      });
    }
  }
}

export async function seedStarterPack(context: SeedContext): Promise<void> {
  const { key, listKey, owner, name, description } = STARTER_PACK;
  const fields = { name, description, list: context.getRef(listKey).uri };
  context.refsByKey.set(key, await context.putRecord(owner, 'app.bsky.graph.starterpack', fields));
}

export function defineFeedContents(context: SeedContext, posts: PublishedPost[]): void {
  const replyUris = new Set(
    posts.filter(({ ref, rootRef }) => ref !== rootRef).map(({ ref }) => ref.uri),
  );
  for (const { key, members } of FEEDS) {
    const memberDids = new Set(members.map((member) => context.getDid(member)));
    context.target.defineFeed(
      context.getRef(key).uri,
      ({ uri }) => memberDids.has(new AtUri(uri).host) && !replyUris.has(uri),
    );
  }
}
