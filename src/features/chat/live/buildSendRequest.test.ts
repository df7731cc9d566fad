import { buildErrorResponse } from '@/testing/FakeBackend';
import { buildPost } from '@/testing/fixtures';
import { signInTestAccount } from '@/testing/testAccount';

import { buildSendRequest } from './buildSendRequest';

const post = buildPost();
const text = 'Look: https://bsky.app/profile/did:plc:author/post/3kaaa';

it('embeds a linked post', async () => {
  const { backend, scope } = await signInTestAccount();
  backend.setHandler(`GET /posts/${post.uri}`, () => post);

  expect(await buildSendRequest(scope, { text })).toMatchObject({ postUri: post.uri });
});

it('leaves the link to a deleted post as a link', async () => {
  const { backend, scope } = await signInTestAccount();
  backend.setHandler(`GET /posts/${post.uri}`, () => buildErrorResponse(404, 'POST_NOT_FOUND'));

  expect(await buildSendRequest(scope, { text })).toMatchObject({
    postUri: undefined,
    segments: [{ type: 'text' }, { type: 'link' }],
  });
});

it('embeds a linked invite', async () => {
  const { scope } = await signInTestAccount();

  const request = await buildSendRequest(scope, { text: 'Join (bsky.app/chat/winterwalk)' });

  expect(request.inviteCode).toBe('winterwalk');
});
