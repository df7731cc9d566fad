import { describe, expect, it } from 'vitest';

import { BackupModel } from '../../src/modules/backup/backup.model.js';
import { collectBackup, downloadBackup, getBackup } from '../support/backups.js';
import { listDataDirectory } from '../support/data-directory.js';
import { expectError } from '../support/expect-error.js';
import { createImagePost, uploadImage } from '../support/image-posts.js';
import { fakeNetwork, restartBackend } from '../support/test-backend.js';
import { createTestUser } from '../support/test-user.js';

const GET_BLOB = 'com.atproto.sync.getBlob';
const DAY_MS = 24 * 60 * 60_000;

async function createUserWithImage(fault) {
  const user = await createTestUser();
  const image = await uploadImage(user);
  await createImagePost(user, 'A swatch', [image]);
  fakeNetwork.faults.add({ method: GET_BLOB, did: user.did, ...fault });
  return { ...user, image };
}

async function findBackupId({ did }) {
  return (await BackupModel.findOne({ where: { accountDid: did } })).id;
}

/** Returns the id of the backup. */
async function createExpiredBackup(user) {
  await collectBackup(user);
  const id = await findBackupId(user);
  await BackupModel.update({ createdAt: new Date(Date.now() - DAY_MS) }, { where: { id } });
  return id;
}

describe('/backup', () => {
  it('holds the chat export', async () => {
    const user = await createTestUser();

    const { missingParts } = await collectBackup(user);

    expect(missingParts).toEqual([]);
    expect(await downloadBackup(user)).toHaveProperty(['chats.jsonl']);
  });

  it('completes without the chats when the chat service refuses', async () => {
    const fault = { type: 'error', status: 403, method: 'chat.bsky.actor.exportAccountData' };

    const backup = await collectBackup(await createUserWithImage(fault));

    expect(backup).toMatchObject({ status: 'ready', missingParts: ['chats'] });
  });

  it('continues a long history on a second page', async () => {
    const user = await createTestUser();
    for (let index = 0; index < 501; index += 1) {
      const collection = 'app.bsky.feed.post';
      const record = {
        $type: collection,
        text: `Entry ${index}`,
        createdAt: new Date().toISOString(),
      };
      await fakeNetwork.seedTarget.putRecord({ did: user.did, collection, record });
    }

    await collectBackup(user);

    const files = await downloadBackup(user);
    const texts = `${files['index.html']}${files['page-2.html']}`.match(/Entry \d+/g);
    expect(String(files['index.html'])).toContain('href="page-2.html"');
    expect(new Set(texts).size).toBe(501);
  });

  it('retries a blob whose connection broke', async () => {
    const user = await createUserWithImage({ type: 'disconnect', times: 1 });

    await collectBackup(user);

    expect((await downloadBackup(user))[`media/${user.image.cid}.png`]).toEqual(user.image.bytes);
  });

  it('counts a blob that the hosting server has lost', async () => {
    const user = await createUserWithImage({ type: 'error', status: 400, error: 'BlobNotFound' });

    expect(await collectBackup(user)).toMatchObject({ status: 'ready', missingMediaCount: 1 });
  });

  it.concurrent.each([
    ['is down', { type: 'error', status: 503 }],
    ['keeps answering 429', { type: 'error', status: 429 }],
    ['answers garbage', { type: 'garbage', method: 'com.atproto.sync.listBlobs' }],
  ])('fails and keeps no file when the hosting server %s', async (_condition, fault) => {
    const user = await createUserWithImage(fault);

    const { status } = await collectBackup(user);

    expect(status).toBe('failed');
    expect(await listDataDirectory('backups')).not.toContain(await findBackupId(user));
  });

  it('serves no file while collecting', async () => {
    const user = await createUserWithImage({ type: 'delay', delayMs: 20_000 });
    await user.api.post('/backup').expect(200);

    expectError(await user.api.get('/backup/file'), 404, 'NOT_FOUND');
  });

  it('runs one job for concurrent requests', async () => {
    const user = await createUserWithImage({ type: 'delay', delayMs: 20_000 });

    await Promise.all([1, 2, 3].map(() => user.api.post('/backup').expect(200)));

    await expect
      .poll(() => fakeNetwork.faults.countRequests(GET_BLOB, user.did))
      .toBeGreaterThan(0);
    expect(fakeNetwork.faults.countRequests('com.atproto.sync.getRepo', user.did)).toBe(1);
  });

  it('deletes the collected files when cancelled', async () => {
    const user = await createUserWithImage({ type: 'delay', delayMs: 20_000 });
    await user.api.post('/backup').expect(200);
    const id = await findBackupId(user);
    await expect.poll(() => fakeNetwork.faults.countRequests(GET_BLOB, user.did)).toBe(1);

    await user.api.delete('/backup').expect(204);

    expect(await getBackup(user)).toBeNull();
    await expect.poll(() => listDataDirectory('backups')).not.toContain(id);
  });

  it('serves no file after a day', async () => {
    const user = await createTestUser();
    await createExpiredBackup(user);

    expectError(await user.api.get('/backup/file'), 404, 'NOT_FOUND');
  });

  it('deletes the files of an expired backup at startup', async () => {
    const id = await createExpiredBackup(await createTestUser());

    await restartBackend();

    expect(await listDataDirectory('backups')).not.toContain(id);
  });
});
