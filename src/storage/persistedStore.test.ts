import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { restartApp } from '@/testing/testAccount';

import { buildAccountKey, buildCacheKey, writeItem } from './deviceStorage';
import { createPersistedStore } from './persistedStore';

const KEY = buildAccountKey('did:plc:a', 'note');

function createNoteStore() {
  return createPersistedStore({
    key: KEY,
    schema: z.object({ text: z.string() }),
    initialState: { text: '' },
  });
}

it('opens a value of format version 1', async () => {
  await AsyncStorage.setItem(KEY, '{"version":1,"state":{"text":"stored"}}');
  await restartApp();

  expect(createNoteStore().getState()).toEqual({ text: 'stored' });
});

it('keeps its state across a restart', async () => {
  const store = createNoteStore();
  store.setState({ text: 'one\n\ntwo' });
  await store.waitUntilSaved();

  await restartApp();

  expect(createNoteStore().getState()).toEqual({ text: 'one\n\ntwo' });
});

it.each(['{"version":1,"sta', '{"version":1,"state":{"text":7}}', 'null'])(
  'starts from the initial state when the stored value is %s',
  async (json) => {
    await AsyncStorage.setItem(KEY, json);
    await restartApp();

    expect(createNoteStore().getState()).toEqual({ text: '' });
  },
);

it('evicts the caches to make space on a full device', async () => {
  await writeItem(buildCacheKey('did:plc:b', 'following'), 'cached');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  const store = createNoteStore();

  store.setState({ text: 'draft' });

  expect(await store.waitUntilSaved()).toBe(true);
  expect(await AsyncStorage.getAllKeys()).toEqual([KEY]);
});

it('reports a write that fails even without caches', async () => {
  const error = new Error('SQLITE_FULL');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  const store = createNoteStore();

  store.setState({ text: 'draft' });

  expect(await store.waitUntilSaved()).toBe(false);
});

it('evicts the least recently written cache beyond the size limit', async () => {
  const recentKey = buildCacheKey('did:plc:b', 'following');
  await writeItem(buildCacheKey('did:plc:a', 'following'), 'a'.repeat(1_600_000));

  await writeItem(recentKey, 'b'.repeat(1_600_000));

  expect(await AsyncStorage.getAllKeys()).toEqual([recentKey]);
});
