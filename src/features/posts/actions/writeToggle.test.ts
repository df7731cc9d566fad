import fc from 'fast-check';

import { buildFeedItem, buildPost } from '@/testing/fixtures';
import { restartApp, signInTestAccount } from '@/testing/testAccount';

import { writeToggle } from './writeToggle';
import { isToggleOn, MAX_TOGGLED_POST_COUNT, setConfirmedToggle } from '../state/toggles';

const post = buildPost({ fetchedAt: new Date(0).toISOString() });
const LIKE_PATH = `/posts/${post.uri}/engagements/like`;

/** `waitForNetwork` delays each response. `recordUris` holds the like records that exist. */
async function setUpLikes(waitForNetwork = async () => {}) {
  const { backend, scope } = await signInTestAccount();
  const recordUris = new Set();
  backend.setHandler(`PUT ${LIKE_PATH}`, async () => {
    await waitForNetwork();
    const recordUri = `like-${backend.requests.length}`;
    recordUris.add(recordUri);
    return { recordUri };
  });
  backend.setHandler(`DELETE ${LIKE_PATH}`, async ({ query }) => {
    await waitForNetwork();
    recordUris.delete(query.recordUri);
  });
  return { backend, scope, recordUris };
}

function buildRefetchedPost(delayMs) {
  return { ...post, fetchedAt: new Date(Date.now() + delayMs).toISOString() };
}

it('ends on the last tap, with at most one record, however taps and responses interleave', async () => {
  const property = fc.asyncProperty(
    fc.scheduler(),
    fc.integer({ min: 1, max: 9 }),
    async (scheduler, tapCount) => {
      await restartApp();
      const { scope, recordUris } = await setUpLikes(() => scheduler.schedule(Promise.resolve()));
      setConfirmedToggle(scope.did, post, 'like', { isOn: false });

      const taps = Array.from({ length: tapCount }, async () => {
        await scheduler.schedule(Promise.resolve());
        await writeToggle(scope, post, 'like', !isToggleOn(scope.did, post, 'like'));
      });
      await scheduler.waitFor(Promise.all(taps));

      expect(recordUris.size).toBe(tapCount % 2);
      expect(isToggleOn(scope.did, post, 'like')).toBe(tapCount % 2 === 1);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

it('can undo a like on a cached copy after a restart', async () => {
  const { scope, recordUris } = await setUpLikes();
  await writeToggle(scope, post, 'like', true);
  await restartApp();
  expect(isToggleOn(scope.did, post, 'like')).toBe(true);

  await writeToggle(scope, post, 'like', false);

  expect(recordUris.size).toBe(0);
});

it('does not keep an unconfirmed like across a restart', async () => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  const { scope } = await setUpLikes(() => response);
  const write = writeToggle(scope, post, 'like', true);

  await restartApp();

  expect(isToggleOn(scope.did, post, 'like')).toBe(false);
  sendResponse();
  await write;
});

it('keeps a like on a copy that was fetched before the network indexed it', async () => {
  const { scope } = await setUpLikes();

  await writeToggle(scope, post, 'like', true);

  expect(isToggleOn(scope.did, buildRefetchedPost(2000), 'like')).toBe(true);
});

it('trusts a copy that was fetched long after the like', async () => {
  const { scope } = await setUpLikes();

  await writeToggle(scope, post, 'like', true);

  expect(isToggleOn(scope.did, buildRefetchedPost(600_000), 'like')).toBe(false);
});

it('does not show a like under another account', async () => {
  const { scope } = await setUpLikes();

  await writeToggle(scope, post, 'like', true);

  expect(isToggleOn('did:plc:other', post, 'like')).toBe(false);
});

it('evicts the least recently toggled post', async () => {
  const { scope } = await setUpLikes();
  await writeToggle(scope, post, 'like', true);

  for (let index = 0; index < MAX_TOGGLED_POST_COUNT; index += 1) {
    setConfirmedToggle(scope.did, buildFeedItem(index).post, 'like', { isOn: true });
  }

  expect(isToggleOn(scope.did, post, 'like')).toBe(false);
});

it('mutes the whole thread from one of its replies', async () => {
  const { backend, scope } = await signInTestAccount();
  backend.setHandler(`PUT /posts/${post.uri}/thread-mute`, () => undefined);
  const reply = { ...buildFeedItem(1).post, replyRootUri: post.uri };

  await writeToggle(scope, reply, 'threadMute', true);

  expect(isToggleOn(scope.did, post, 'threadMute')).toBe(true);
});
