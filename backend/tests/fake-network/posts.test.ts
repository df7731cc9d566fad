import { beforeAll, expect, it } from 'vitest';

import { createLike, createPost, createQuote, createRepost } from '../support/records.js';
import { fakeNetwork } from '../support/test-backend.js';
import { createTestAccount, createTestUser } from '../support/test-user.js';

let reader;
let post;

beforeAll(async () => {
  reader = await createTestUser();
  post = await createPost(reader, 'text');
  for (const account of [reader, await createTestAccount()]) {
    await createLike(account, post);
    await createRepost(account, post);
    const { uri, cid } = await createQuote(account, 'quote', post);
    await reader.api.put(`/bookmarks/${encodeURIComponent(uri)}`).send({ cid });
  }
});

function buildPath(route) {
  return route.replace(':postUri', encodeURIComponent(post.uri));
}

it.each([
  ['/posts/:postUri/likes', 'app.bsky.feed.getLikes'],
  ['/posts/:postUri/reposts', 'app.bsky.feed.getRepostedBy'],
  ['/posts/:postUri/quotes', 'app.bsky.feed.getQuotes'],
  ['/bookmarks', 'app.bsky.bookmark.getBookmarks'],
])('drops only the malformed item from %s', async (route, method) => {
  fakeNetwork.faults.add({ type: 'malformedItem', method, times: 1 });

  const response = await reader.api.get(buildPath(route));

  expect(response.body.items).toHaveLength(1);
});
