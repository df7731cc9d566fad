import { signInTestAccount } from '@/testing/testAccount';

import { resolvePostUri } from './links';

const POST_URL = 'https://bsky.app/profile/mira.example.com/post/3kaaa';

async function createApi(shortLinkTarget = POST_URL) {
  const { backend, scope } = await signInTestAccount();
  backend.setHandler('GET /handles/mira.example.com', () => ({ did: 'did:plc:mira' }));
  backend.setHandler('GET /short-links/Xy12', () => ({ url: shortLinkTarget }));
  return scope.api;
}

it.each([
  `${POST_URL}/`,
  `${POST_URL}?ref_src=embed`,
  'https://bsky.app/profile/did:plc:mira/post/3kaaa',
  'https://go.bsky.app/Xy12',
])('resolves %s to a URI with the DID', async (url) => {
  const uri = await resolvePostUri(await createApi(), url);

  expect(uri).toBe('at://did:plc:mira/app.bsky.feed.post/3kaaa');
});

it('resolves a profile link to no post', async () => {
  const uri = await resolvePostUri(await createApi(), 'https://bsky.app/profile/mira.example.com');

  expect(uri).toBeUndefined();
});

it('rejects a short link that leads to itself', async () => {
  const url = 'https://go.bsky.app/Xy12';

  await expect(resolvePostUri(await createApi(url), url)).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});
