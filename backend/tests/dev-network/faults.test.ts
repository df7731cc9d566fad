import { expect, it } from 'vitest';

import {
  buildRecord,
  createUser,
  network,
  POST_COLLECTION,
  sendCommand,
} from './fake-network-client.js';

const GET_TIMELINE = 'app.bsky.feed.getTimeline';

it('applies a rule to its own account only', async () => {
  const [user, otherUser] = await Promise.all([createUser(), createUser()]);

  await sendCommand('addFault', { type: 'error', status: 503, method: '*', did: user.did });

  expect((await user.call(GET_TIMELINE)).status).toBe(503);
  expect((await otherUser.call(GET_TIMELINE)).status).toBe(200);
});

it('applies a rule to the requests that skip and times select', async () => {
  const user = await createUser();
  network.faults.add({ type: 'rateLimit', method: GET_TIMELINE, did: user.did, skip: 1, times: 1 });

  const responses = [
    await user.call(GET_TIMELINE),
    await user.call(GET_TIMELINE),
    await user.call(GET_TIMELINE),
  ];

  expect(responses.map(({ status }) => status)).toEqual([200, 429, 200]);
});

it.each([
  ['lostResponse', 1],
  ['disconnect', 0],
])('a write under a %s fault stores %i records', async (type, expectedCount) => {
  const user = await createUser();
  const method = 'com.atproto.repo.createRecord';
  const body = { repo: user.did, collection: POST_COLLECTION, record: buildRecord({ text: 'Hi' }) };
  network.faults.add({ type, method, did: user.did });

  const [outcome] = await Promise.allSettled([user.call(method, { body })]);

  expect(outcome.value?.status).not.toBe(200);
  expect((await user.call(GET_TIMELINE)).body.feed).toHaveLength(expectedCount);
});

it('corrupts only the item at index under a malformedItem fault', async () => {
  const user = await createUser();
  await user.putRecord(POST_COLLECTION, { text: 'Older' });
  const newerPost = await user.putRecord(POST_COLLECTION, { text: 'Newer' });
  network.faults.add({ type: 'malformedItem', index: 1, method: GET_TIMELINE, did: user.did });

  const { body } = await user.call(GET_TIMELINE);

  expect(body.feed.map(({ post }) => post.uri)).toEqual([newerPost.uri, expect.any(Number)]);
});

it('answers an expired cursor with an empty page', async () => {
  const user = await createUser();
  await user.putRecord(POST_COLLECTION, { text: 'Older' });
  await user.putRecord(POST_COLLECTION, { text: 'Newer' });
  const { cursor } = (await user.call(GET_TIMELINE, { params: { limit: 1 } })).body;

  network.faults.expire(user.did, 'cursor');

  expect((await user.call(GET_TIMELINE, { params: { cursor } })).body).toEqual({ feed: [] });
});
