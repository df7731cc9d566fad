import { app } from '@bsky/sdk/lexicons';
import { beforeEach, describe, expect, it } from 'vitest';

import { expectError } from '../support/expect-error.js';
import { getFollowingPage, getPostTexts } from '../support/following.js';
import {
  addRelationship,
  getProfile,
  muteActor,
  removeRelationship,
} from '../support/moderation.js';
import { createPost, createRepost } from '../support/records.js';
import { createTestAccount, createTestUser } from '../support/test-user.js';

const target = await createTestAccount({ name: 'target' });
let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function readRelationship() {
  return (await getProfile(user, target)).relationship;
}

async function listDids({ api }, type) {
  const { body } = await api.get(`/relationships/${type}`).expect(200);
  return body.items.map(({ did }) => did);
}

describe.each([
  ['follow', 'isFollowing'],
  ['mute', 'isMuted'],
  ['repost-mute', 'areRepostsMuted'],
  ['block', 'isBlocking'],
])('a %s', (type, field) => {
  it('is stored on the network', async () => {
    const relationship = await addRelationship(user, type, target);

    expect(relationship[field]).toBe(true);
    expect(await readRelationship()).toEqual(relationship);
  });

  it('is removed by one request, also after a repeated write', async () => {
    await addRelationship(user, type, target);
    await addRelationship(user, type, target);

    const relationship = await removeRelationship(user, type, target);

    expect(relationship[field]).toBe(false);
    expect(await readRelationship()).toEqual(relationship);
  });
});

it.each(['mute', 'repost-mute', 'block'])('lists the target of a %s', async (type) => {
  await addRelationship(user, type, target);

  expect(await listDids(user, type)).toEqual([target.did]);
});

it('refuses a relationship with the signed-in account', async () => {
  expectError(await user.api.put(`/relationships/block/${user.did}`), 400, 'INVALID_REQUEST');
});

describe('a repost mute', () => {
  it("drops the account's reposts from Following and keeps its posts", async () => {
    const reposter = await createTestAccount();
    await createPost(reposter, 'Own post');
    await createRepost(reposter, await createPost(target, 'Reposted post'));
    await addRelationship(user, 'follow', reposter);

    await addRelationship(user, 'repost-mute', reposter);

    expect(getPostTexts(await getFollowingPage(user))).toEqual(['Own post']);
  });

  it.each([addRelationship, removeRelationship])('keeps a full mute in %o', async (change) => {
    await addRelationship(user, 'mute', target);

    await change(user, 'repost-mute', target);

    expect(await readRelationship()).toMatchObject({ isMuted: true });
  });

  it('applies again after a full mute, also if another app set it', async () => {
    await muteActor(user, target, { onlyReposts: true });
    await addRelationship(user, 'mute', target);

    await removeRelationship(user, 'mute', target);

    expect(await readRelationship()).toMatchObject({ isMuted: false, areRepostsMuted: true });
  });

  it("keeps another app's mute of quotes when it is removed", async () => {
    await muteActor(user, target, { onlyQuoteposts: true });
    await addRelationship(user, 'repost-mute', target);

    await removeRelationship(user, 'repost-mute', target);

    const { viewer } = await user.client.call(app.bsky.actor.getProfile, { actor: target.did });
    expect(viewer).toMatchObject({ muted: false, mutedOnlyQuoteposts: true });
  });

  it('is not listed after another app lifts it', async () => {
    await addRelationship(user, 'repost-mute', target);

    await user.client.call(app.bsky.graph.unmuteActor, { actor: target.did });

    expect(await listDids(user, 'repost-mute')).toEqual([]);
  });
});
