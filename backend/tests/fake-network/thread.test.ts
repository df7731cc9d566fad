import { beforeEach, describe, expect, it } from 'vitest';

import { createPost } from '../support/records.js';
import { fakeNetwork } from '../support/test-backend.js';
import { createTestUser } from '../support/test-user.js';
import { createReplyChain, describeReplies, getThread } from '../support/threads.js';
import { buildPostView } from '../support/views.js';

let reader, root;

beforeEach(async () => {
  reader = await createTestUser();
  root = await createPost(reader, 'root');
});

function addThreadFault(rule) {
  fakeNetwork.faults.add({ method: 'app.bsky.feed.getPostThread', did: reader.did, ...rule });
}

function buildNodeView(post, replies = []) {
  return { $type: 'app.bsky.feed.defs#threadViewPost', post, replies };
}

describe('GET /threads/:postUri', () => {
  const reply = buildNodeView(buildPostView({ rkey: '3kbbb', record: { text: 'intact' } }));

  it.each([
    ['a malformed reply', buildNodeView({ uri: 404 })],
    ['a reply of an unknown type', { $type: 'app.bsky.feed.defs#futureNode' }],
    ['a null reply', null],
    ['a duplicate reply', reply],
  ])('omits only %s', async (_name, sibling) => {
    addThreadFault({
      type: 'response',
      body: { thread: buildNodeView(buildPostView(), [sibling, reply]) },
    });

    expect(describeReplies(await getThread(reader, root))).toEqual(['1 intact']);
  });

  it('reports parents above the 80 that it returns', async () => {
    const chain = await createReplyChain(reader, await createPost(reader, 'root'), 81);

    const thread = await getThread(reader, chain.at(-1));

    expect(thread.parents).toHaveLength(80);
    expect(thread.hasMoreParents).toBe(true);
  });
});
