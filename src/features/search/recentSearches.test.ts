import { restartApp } from '@/testing/testAccount';

import { addRecentSearch, getRecentSearchStore } from './recentSearches';

const DID = 'did:plc:reader';

function addQueries(queries) {
  for (const query of queries) addRecentSearch(DID, { query, segment: 'posts' });
}

function getQueries(did = DID) {
  return getRecentSearchStore(did)
    .getState()
    .searches.map(({ query }) => query);
}

it('moves a repeated query to the front, whatever its case', () => {
  addQueries(['maps', 'trains', 'Maps']);

  expect(getQueries()).toEqual(['Maps', 'trains']);
});

it('keeps the latest 8 queries', () => {
  addQueries([...'abcdefghij']);

  expect(getQueries()).toEqual([...'jihgfedc']);
});

it('shows no query to another account', () => {
  addQueries(['maps']);

  expect(getQueries('did:plc:other')).toEqual([]);
});

it('keeps the valid entries of a corrupt list after a restart', async () => {
  const store = getRecentSearchStore(DID);
  store.setState({ searches: [{ query: 7 }, { query: 'maps', segment: 'posts' }] });
  await store.waitUntilSaved();

  await restartApp();

  expect(getQueries()).toEqual(['maps']);
});
