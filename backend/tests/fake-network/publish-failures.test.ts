import { beforeEach, expect, it } from 'vitest';

import { expectError } from '../support/expect-error.js';
import {
  buildNewPost,
  createImage,
  listPostRecords,
  publishPosts,
  uploadFile,
} from '../support/publishing.js';
import { fakeNetwork } from '../support/test-backend.js';
import { createTestUser } from '../support/test-user.js';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

function addFault(method, rule) {
  fakeNetwork.faults.add({
    method: `com.atproto.repo.${method}`,
    did: user.did,
    times: 1,
    ...rule,
  });
}

it('succeeds when the network stores the post and then answers 504', async () => {
  addFault('applyWrites', { type: 'lostResponse' });

  await publishPosts(user, [buildNewPost('Once')]).expect(200);

  expect(await listPostRecords(user)).toHaveLength(1);
});

it('leaves one post when a response is lost, cannot be confirmed, and is retried', async () => {
  const posts = [buildNewPost('Once')];
  addFault('applyWrites', { type: 'lostResponse' });
  addFault('getRecord', { type: 'disconnect', skip: 1 });
  expectError(await publishPosts(user, posts), 502, 'UPSTREAM_UNAVAILABLE');

  const { body } = await publishPosts(user, posts);

  expect(body.isDuplicate).toBe(true);
  expect(await listPostRecords(user)).toHaveLength(1);
});

it.each([
  [{ type: 'disconnect' }, 502, 'UPSTREAM_UNAVAILABLE'],
  [{ type: 'error', status: 400 }, 422, 'UPSTREAM_REFUSED'],
  [{ type: 'error', status: 429 }, 429, 'RATE_LIMITED'],
])('reports a write that fails with %o, and accepts the retry', async (rule, status, code) => {
  const posts = [buildNewPost('Once')];
  addFault('applyWrites', rule);
  expectError(await publishPosts(user, posts), status, code);

  await publishPosts(user, posts).expect(200);

  expect(await listPostRecords(user)).toHaveLength(1);
});

it('reports an image that the PDS fails to store', async () => {
  addFault('uploadBlob', { type: 'error', status: 500 });

  const response = await uploadFile(user, await createImage(9, 9).png().toBuffer(), 'a.png');

  expectError(response, 502, 'UPSTREAM_UNAVAILABLE');
});

it("uploads an image after the network's access token has expired", async () => {
  fakeNetwork.faults.expire(user.did, 'accessToken');

  const response = await uploadFile(user, await createImage(9, 9).png().toBuffer(), 'a.png');

  expect(response.body.type).toBe('image');
});
