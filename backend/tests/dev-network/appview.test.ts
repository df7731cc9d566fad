import { TID } from '@atproto/common-web';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getPageNewestFirst } from '../../dev/network/state/paging.js';
import { SortedIndex } from '../../dev/network/state/sorted-index.js';
import { createUser, POST_COLLECTION } from './fake-network-client.js';

it('pages every indexed item once, newest first', () => {
  const property = fc.property(
    fc.uniqueArray(fc.string({ minLength: 1 })),
    fc.integer({ min: 1, max: 5 }),
    (sortKeys, limit) => {
      const index = new SortedIndex();
      for (const sortKey of sortKeys) index.add('feed', { sortKey });

      const pagedKeys = [];
      let cursor;
      do {
        const page = getPageNewestFirst(index.list('feed'), { limit, cursor });
        pagedKeys.push(...page.items.map(({ sortKey }) => sortKey));
        cursor = page.cursor;
      } while (cursor);

      expect(pagedKeys).toEqual(sortKeys.toSorted().reverse());
    },
  );

  fc.assert(property, { seed: 1 });
});

it('derives a notification reason from each kind of record', async () => {
  const [author, actor] = await Promise.all([createUser(), createUser()]);
  const post = await author.putRecord(POST_COLLECTION, { text: 'Root' });
  const mention = { $type: 'app.bsky.richtext.facet#mention', did: author.did };
  const facets = [{ index: { byteStart: 0, byteEnd: 2 }, features: [mention] }];
  await actor.putRecord('app.bsky.graph.follow', { subject: author.did });
  await actor.putRecord('app.bsky.feed.like', { subject: post });
  await actor.putRecord('app.bsky.feed.repost', { subject: post });
  await actor.putRecord(POST_COLLECTION, { text: '', reply: { root: post, parent: post } });
  await actor.putRecord(POST_COLLECTION, {
    text: '',
    embed: { $type: 'app.bsky.embed.record', record: post },
  });
  await actor.putRecord(POST_COLLECTION, { text: '@a', facets });

  const { body } = await author.call('app.bsky.notification.listNotifications');

  const reasons = body.notifications.map(({ reason }) => reason);
  expect(reasons).toEqual(['mention', 'quote', 'reply', 'repost', 'like', 'follow']);
});

it('omits a reply that violates the threadgate', async () => {
  const [author, replier] = await Promise.all([createUser(), createUser()]);
  const rkey = TID.nextStr();
  const root = await author.putRecord(POST_COLLECTION, { text: 'Root' }, rkey);
  await author.putRecord('app.bsky.feed.threadgate', { post: root.uri, allow: [] }, rkey);
  await replier.putRecord(POST_COLLECTION, { text: 'Reply', reply: { root, parent: root } });

  const { body } = await replier.call('app.bsky.feed.getPostThread', { params: { uri: root.uri } });

  expect(body.thread.replies).toEqual([]);
});
