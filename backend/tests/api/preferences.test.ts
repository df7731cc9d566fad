import { beforeEach, expect, it } from 'vitest';

import {
  readCachedPreferences,
  readPreferences,
  updatePreferences,
} from '../../src/network/preferences.js';
import { putPreferences } from '../support/preferences.js';
import { createTestAccount } from '../support/test-user.js';
import { buildPreference } from '../support/views.js';

const account = await createTestAccount();

beforeEach(() => putPreferences(account, []));

function addEntry(feed) {
  return updatePreferences(account, (current) => [
    ...current,
    buildPreference('feedViewPref', { feed }),
  ]);
}

it('keeps all of five concurrent updates', async () => {
  await Promise.all(['a', 'b', 'c', 'd', 'e'].map(addEntry));

  expect(await readPreferences(account)).toHaveLength(5);
});

it('preserves unknown entries and fields', async () => {
  const entries = [
    buildPreference('futurePref', { values: [1, 2] }),
    buildPreference('adultContentPref', { enabled: true, futureField: 'kept' }),
  ];
  await putPreferences(account, entries);

  await addEntry('home');

  expect(await readPreferences(account)).toEqual(expect.arrayContaining(entries));
});

it('invalidates the cache on an update', async () => {
  await readCachedPreferences(account);

  await addEntry('home');

  expect(await readCachedPreferences(account)).toMatchObject([{ feed: 'home' }]);
});

it('runs an update that is queued behind a failed one', async () => {
  const refusedUpdate = updatePreferences(account, () => [{ $type: 'com.example.preference' }]);

  const results = await Promise.allSettled([refusedUpdate, addEntry('home')]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});

it("does not give one session the failure of another session's read", async () => {
  const did = 'did:web:two-sessions.example.com';
  const revokedAccount = { did, client: { xrpc: () => Promise.reject(new Error('revoked')) } };

  const results = await Promise.allSettled([
    readCachedPreferences(revokedAccount),
    readCachedPreferences({ ...account, did }),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
