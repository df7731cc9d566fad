import { beforeEach, expect, it } from 'vitest';

import { expectError } from '../support/expect-error.js';
import { addRelationship, getProfile, requestRecheck } from '../support/moderation.js';
import { addLabel, fakeNetwork } from '../support/test-backend.js';
import { createTestAccount, createTestUser } from '../support/test-user.js';
import { buildPreference } from '../support/views.js';

let user;
let target;

beforeEach(async () => {
  [user, target] = await Promise.all([
    createTestUser({ displayName: 'Robin' }),
    createTestAccount(),
  ]);
});

function addFault(method, rule) {
  fakeNetwork.faults.add({ method, did: user.did, ...rule });
}

function buildItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => ({
    post: { uri: `at://${target.did}/app.bsky.feed.post/${index}` },
  }));
}

it.each([
  ['takendown', 'ACCOUNT_SUSPENDED'],
  ['deactivated', 'ACCOUNT_DEACTIVATED'],
])('reports a profile that is %s', async (status, code) => {
  fakeNetwork.seedTarget.setAccountStatus(target.did, status);

  expectError(await user.api.get(`/profiles/${target.did}`), 404, code);
});

it("names the labels on a profile's account", async () => {
  await addLabel(target.did, 'rude');

  expect((await getProfile(user, target)).labelNames).toEqual(['Rude']);
});

it.each([{ type: 'disconnect' }, { type: 'garbage' }])(
  'reports a profile as unavailable after $type',
  async (rule) => {
    addFault('app.bsky.actor.getProfile', rule);

    expectError(await user.api.get(`/profiles/${target.did}`), 502, 'UPSTREAM_UNAVAILABLE');
  },
);

it('ends the Replies tab after 500 posts without a reply', async () => {
  const record = { text: 'Not a reply', createdAt: new Date().toISOString() };
  const write = { did: target.did, collection: 'app.bsky.feed.post', record };
  await Promise.all(Array.from({ length: 600 }, () => fakeNetwork.seedTarget.putRecord(write)));

  const { body } = await user.api.get(`/profiles/${target.did}/feeds/replies`);

  expect(body).toEqual({ items: [] });
  expect(fakeNetwork.faults.countRequests('app.bsky.feed.getAuthorFeed', user.did)).toBe(5);
});

it('reports a rate-limited follow', async () => {
  addFault('com.atproto.repo.createRecord', { type: 'rateLimit' });

  expectError(await user.api.put(`/relationships/follow/${target.did}`), 429, 'RATE_LIMITED');
});

it('does not write a profile whose record could not be read', async () => {
  addFault('com.atproto.repo.getRecord', { type: 'error', status: 503 });

  await user.api.patch('/profile').send({ description: 'Maps' }).expect(502);

  expect(await getProfile(user, user)).toMatchObject({ displayName: 'Robin', description: '' });
});

it('removes a follow that the AppView has not indexed', async () => {
  await addRelationship(user, 'follow', target);
  const staleView = { did: target.did, handle: target.handle, viewer: {} };
  addFault('app.bsky.actor.getProfile', { type: 'response', body: staleView, times: 1 });

  await user.api.delete(`/relationships/follow/${target.did}`).expect(200);

  expect((await getProfile(user, target)).relationship.isFollowing).toBe(false);
});

it('pages through 26 repost mutes', async () => {
  const targets = await Promise.all(Array.from({ length: 26 }, () => createTestAccount()));
  await Promise.all(targets.map((account) => addRelationship(user, 'repost-mute', account)));

  const { body: firstPage } = await user.api.get('/relationships/repost-mute');
  const { body: lastPage } = await user.api
    .get('/relationships/repost-mute')
    .query({ cursor: firstPage.cursor });

  const listedDids = [...firstPage.items, ...lastPage.items].map(({ did }) => did);
  expect(listedDids).toEqual(targets.map(({ did }) => did).sort());
});

it('refuses adult content to an account that is declared under 18', async () => {
  const preferences = [buildPreference('declaredAgePref', { isOverAge18: false })];
  addFault('app.bsky.actor.getPreferences', { type: 'response', body: { preferences } });

  const response = await user.api
    .patch('/content-filters')
    .send({ type: 'adultContent', isEnabled: true });

  expectError(response, 403, 'FORBIDDEN');
});

it('rechecks 100 items with four requests for posts', async () => {
  await requestRecheck(user, buildItems(100)).expect(200);

  expect(fakeNetwork.faults.countRequests('app.bsky.feed.getPosts', user.did)).toBe(4);
});

it('fails a recheck rather than omit the items of a failed request', async () => {
  addFault('app.bsky.feed.getPosts', { type: 'error', status: 503, skip: 1 });

  expectError(await requestRecheck(user, buildItems(50)), 502, 'UPSTREAM_UNAVAILABLE');
});
