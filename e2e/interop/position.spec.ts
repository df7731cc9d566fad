import { signIn } from '../support/app';
import { BACKEND_PORT, NETWORK_URL, TABLET } from '../support/environment';
import { createCredentials, postJson } from '../support/network';
import type { TestUser } from '../support/network';
import { test } from '../support/test';
import { buildNumberedPosts, expectTopPost, readUntilPost } from '../support/timeline';

function callPds(method: string, body: object, user?: TestUser) {
  return postJson(`${NETWORK_URL}/xrpc/com.atproto.${method}`, body, user?.accessJwt);
}

function createRecords(user: TestUser, collection: string, records: object[]) {
  const writes = records.map((record) => ({
    $type: 'com.atproto.repo.applyWrites#create',
    collection,
    value: { $type: collection, ...record },
  }));
  return callPds('repo.applyWrites', { repo: user.did, writes }, user);
}

test("with an app password, a second device opens on the first device's post", async ({
  page,
  openDevice,
}) => {
  const reader = await callPds('server.createAccount', createCredentials());
  const author = await callPds('server.createAccount', createCredentials());
  const { password } = await callPds('server.createAppPassword', { name: 'Dogear' }, reader);
  await createRecords(reader, 'app.bsky.graph.follow', [
    { subject: author.did, createdAt: new Date().toISOString() },
  ]);
  await createRecords(author, 'app.bsky.feed.post', buildNumberedPosts(1, 150));
  await postJson(`http://127.0.0.1:${BACKEND_PORT + 2}/process-all`, {});
  await signIn(page, { handle: reader.handle, password });
  const savedPost = await readUntilPost(page, 30);
  const tablet = await openDevice(TABLET);

  await signIn(tablet, { handle: reader.handle, password });

  await expectTopPost(tablet, savedPost);
});
