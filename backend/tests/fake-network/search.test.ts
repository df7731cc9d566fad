import { beforeAll, expect, it } from 'vitest';

import { expectError } from '../support/expect-error.js';
import { createPost } from '../support/records.js';
import { fakeNetwork } from '../support/test-backend.js';
import { createTestAccount, createTestUser } from '../support/test-user.js';

const POST_COUNT = 35;
let reader;
let author;

beforeAll(async () => {
  [reader, author] = await Promise.all([createTestUser(), createTestAccount()]);
  await createPost(author, 'kestrel');
  for (let index = 1; index < POST_COUNT; index += 1)
    await createPost(reader, `a kestrel ${index}`);
});

function searchPosts(query) {
  return reader.api.get('/search/posts').query({ q: 'kestrel', ...query });
}

function addSearchFault(rule) {
  fakeNetwork.faults.add({ method: 'app.bsky.feed.searchPosts', times: 1, ...rule });
}

it('pages through every result once', async () => {
  const { body: firstPage } = await searchPosts();
  const { body: secondPage } = await searchPosts({ cursor: firstPage.cursor });

  const uris = [...firstPage.items, ...secondPage.items].map(({ uri }) => uri);
  expect([uris.length, new Set(uris).size]).toEqual([POST_COUNT, POST_COUNT]);
});

it('limits the results to an author', async () => {
  const { body } = await searchPosts({ author: author.handle });

  expect(body.items).toMatchObject([{ author: { did: author.did } }]);
});

it('reads curly quotes as a phrase', async () => {
  const { body } = await searchPosts({ q: '“kestrel 34”' });

  expect(body.items).toMatchObject([{ text: 'a kestrel 34' }]);
});

it('omits only the malformed item of a page', async () => {
  addSearchFault({ type: 'malformedItem' });

  expect((await searchPosts()).body.items).toHaveLength(29);
});

it('reports a query that the network cannot parse', async () => {
  addSearchFault({ type: 'error', status: 400, error: 'BadQueryString' });

  expectError(await searchPosts(), 400, 'INVALID_SEARCH_QUERY');
});
