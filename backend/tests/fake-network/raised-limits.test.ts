import { beforeAll, describe, expect, it } from 'vitest';

import { createDirectChat } from '../support/chat.js';
import { createPost } from '../support/records.js';
import { fakeNetwork, restartBackend } from '../support/test-backend.js';

const LONG_NAME = 'Robin Vale'.repeat(100);

async function fetchWithLongName(url, init) {
  const response = await fakeNetwork.fetch(url, init);
  return new Response((await response.text()).replaceAll('Robin Vale', LONG_NAME), response);
}

const { sender: author, recipient: reader, convoId } = await createDirectChat();
const post = await createPost(author, 'Hello');

beforeAll(() => restartBackend({ transport: fetchWithLongName }));

describe("an account whose name is over the lexicon's limit", () => {
  it.each([
    ['Following', '/feeds/following/items'],
    ['a thread', `/threads/${encodeURIComponent(post.uri)}`],
    ['its profile', `/profiles/${author.did}`],
    ['a list of people', `/profiles/${reader.did}/connections/following`],
    ['a chat', `/conversations/${convoId}`],
  ])('shows in %s', async (_resource, path) => {
    const response = await reader.api.get(path).expect(200);

    expect(response.text).toContain(LONG_NAME);
  });
});
