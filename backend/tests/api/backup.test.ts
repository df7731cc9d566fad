import { formatDidKey, multibaseToBytes, SECP256K1_JWT_ALG } from '@atproto/crypto';
import { verifyRepoCar } from '@atproto/repo';
import { app } from '@bsky/sdk/lexicons';
import { describe, expect, it } from 'vitest';

import { collectBackup, downloadBackup } from '../support/backups.js';
import { createImagePost, uploadImage } from '../support/image-posts.js';
import { muteActor } from '../support/moderation.js';
import { putPreferences } from '../support/preferences.js';
import { createPost } from '../support/records.js';
import { network } from '../support/test-backend.js';
import { createTestAccount, createTestUser } from '../support/test-user.js';

const JWT_PATTERN = /eyJ[\w-]+\.eyJ[\w-]+\./;

async function exportFiles(user) {
  await collectBackup(user);
  return downloadBackup(user);
}

async function fetchSigningKey(did) {
  const document = await (
    await network.fetch(new URL(`${network.settings.plcUrl}/${did}`), {})
  ).json();
  const [{ type, publicKeyMultibase }] = document.verificationMethod;
  // The real stack's directory publishes a bare secp256k1 key.
  return type === 'Multikey'
    ? `did:key:${publicKeyMultibase}`
    : formatDidKey(SECP256K1_JWT_ALG, multibaseToBytes(publicKeyMultibase));
}

describe.concurrent('/backup', () => {
  it("holds a repository that verifies against the account's signing key", async () => {
    const user = await createTestUser();
    const post = await createPost(user, 'Signed and sealed');

    const files = await exportFiles(user);

    const { creates } = await verifyRepoCar(
      files['repository.car'],
      user.did,
      await fetchSigningKey(user.did),
    );
    expect(creates.map(({ cid }) => cid.toString())).toContain(post.cid);
  });

  it('holds every blob, byte for byte', async () => {
    const user = await createTestUser();
    const images = await Promise.all(
      ['red', 'green', 'blue'].map((color) => uploadImage(user, color)),
    );
    await createImagePost(user, 'Swatches', images);

    const files = await exportFiles(user);

    expect(images.map(({ cid }) => files[`media/${cid}.png`])).toEqual(
      images.map(({ bytes }) => bytes),
    );
  });

  it('shows the posts and their images in index.html, with markup as text', async () => {
    const user = await createTestUser();
    const image = await uploadImage(user);
    await createImagePost(user, 'A <b>red</b>\u2028swatch', [image]);

    const html = String((await exportFiles(user))['index.html']);

    expect(html).toContain('A &lt;b&gt;red&lt;/b&gt;\u2028swatch');
    expect(html).toContain(`<img src="media/${image.cid}.png"`);
  });

  it('holds the preferences, bookmarks and mutes', async () => {
    const [user, muted] = await Promise.all([createTestUser(), createTestAccount()]);
    const post = await createPost(user, 'Worth keeping');
    const preferences = [{ $type: 'app.bsky.actor.defs#adultContentPref', enabled: true }];
    await putPreferences(user, preferences);
    await muteActor(user, muted);
    await user.client.call(app.bsky.bookmark.createBookmark, post);
    await expect
      .poll(async () => (await user.client.call(app.bsky.bookmark.getBookmarks, {})).bookmarks)
      .toHaveLength(1);

    const files = await exportFiles(user);

    expect(JSON.parse(files['preferences.json'])).toEqual({ preferences });
    expect(JSON.parse(files['bookmarks.jsonl']).subject).toEqual(post);
    expect(JSON.parse(files['mutes.jsonl']).did).toBe(muted.did);
  });

  it('holds no token or password', async () => {
    const user = await createTestUser();

    const content = Object.values(await exportFiles(user)).join();

    expect(content).not.toMatch(JWT_PATTERN);
    expect(content).not.toContain(user.password);
  });

  it('reports chats as missing for an app password without direct messages', async () => {
    const backup = await collectBackup(await createTestUser({ hasChatAccess: false }));

    expect(backup).toMatchObject({ status: 'ready', missingParts: ['chats'] });
  });
});
