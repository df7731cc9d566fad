import { beforeAll, expect, it } from 'vitest';

import { expectError } from '../support/expect-error.js';
import { fakeNetwork } from '../support/test-backend.js';
import { createTestUser } from '../support/test-user.js';

let api;

beforeAll(async () => {
  ({ api } = await createTestUser());
});

it('resolves a code to its URL', async () => {
  const url = 'https://bsky.app/start/did:plc:abc123/3kaaa';
  fakeNetwork.seedTarget.addShortLink('Xy12', url);

  expect((await api.get('/short-links/Xy12')).body).toEqual({ url });
});

it('reports an unknown code', async () => {
  expectError(await api.get('/short-links/unknown'), 404, 'NOT_FOUND');
});

it('rejects a code that would change the path of the request', async () => {
  const response = await api.get(`/short-links/${encodeURIComponent('redirect?u=a')}`);

  expectError(response, 400, 'INVALID_REQUEST');
});
