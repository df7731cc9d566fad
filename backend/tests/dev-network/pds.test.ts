import { TID } from '@atproto/common-web';
import { verifyRepoCar } from '@atproto/repo';
import { expect, it } from 'vitest';

import { buildRecord, createUser, network, POST_COLLECTION } from './fake-network-client.js';

it.each([
  ['First', undefined],
  ['Second', 'InvalidSwap'],
])('answers a repeated putRecord of "%s" with error %s', async (text, expectedError) => {
  const user = await createUser();
  const rkey = TID.nextStr();
  await user.putRecord(POST_COLLECTION, { text: 'First' }, rkey);

  const { body } = await user.call('com.atproto.repo.putRecord', {
    body: {
      repo: user.did,
      collection: POST_COLLECTION,
      rkey,
      record: buildRecord({ text }),
      swapRecord: null,
    },
  });

  expect(body.error).toBe(expectedError);
});

it.each([
  [300, 2],
  [301, 0],
])(
  'applyWrites with a second post of %i graphemes stores %i records',
  async (length, expectedCount) => {
    const user = await createUser();
    const writes = ['First', 'a'.repeat(length)].map((text) => ({
      $type: 'com.atproto.repo.applyWrites#create',
      collection: POST_COLLECTION,
      value: buildRecord({ text }),
    }));

    await user.call('com.atproto.repo.applyWrites', { body: { repo: user.did, writes } });

    const params = { repo: user.did, collection: POST_COLLECTION };
    const { body } = await user.call('com.atproto.repo.listRecords', { params });
    expect(body.records).toHaveLength(expectedCount);
  },
);

it('signs the exported repository with the key in the DID document', async () => {
  const { did, putRecord } = await createUser();
  const post = await putRecord(POST_COLLECTION, { text: 'Hello' });
  const didDocument = await (await network.fetch(`${network.settings.plcUrl}/${did}`)).json();
  const signingKey = `did:key:${didDocument.verificationMethod[0].publicKeyMultibase}`;

  const response = await network.fetch(`${network.url}/xrpc/com.atproto.sync.getRepo?did=${did}`);

  const repo = await verifyRepoCar(new Uint8Array(await response.arrayBuffer()), did, signingKey);
  expect(repo.creates.map(({ cid }) => cid.toString())).toEqual([post.cid]);
});

it('refuses chat methods to a session without chat access', async () => {
  const user = await createUser({ hasChatAccess: false });

  const { body } = await user.call('chat.bsky.convo.listConvos');

  expect(body).toEqual({ error: 'InvalidToken', message: 'Bad token method' });
});

it('refuses an AppView method that is proxied to another service', async () => {
  const user = await createUser();
  const headers = { 'atproto-proxy': `${network.settings.chatDid}#bsky_chat` };

  const { status } = await user.call('app.bsky.feed.getTimeline', { headers });

  expect(status).toBe(501);
});
