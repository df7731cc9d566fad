import { afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { buildPosition } from '../../dev/workload/request-bodies.js';
import { PushDeliveryModel } from '../../src/modules/push/push.model.js';
import { createArchive } from '../support/archives.js';
import { collectBackup } from '../support/backups.js';
import { buildSendRequest, connectChat, createDirectChat } from '../support/chat.js';
import { listDataDirectory } from '../support/data-directory.js';
import { registerPush } from '../support/push-webhook.js';
import { createPost } from '../support/records.js';
import { fakeNetwork, getTestAppContext, restartBackend } from '../support/test-backend.js';
import { createTestAccount, signIn } from '../support/test-user.js';

const MIGRATION_TABLE = 'SequelizeMeta';

/** Returns all rows by table name, and the stored files. */
async function readStorage() {
  const { database } = getTestAppContext();
  const storage = {
    archiveFiles: await listDataDirectory('archives'),
    backupFiles: await listDataDirectory('backups'),
  };
  for (const tableName of await database.getQueryInterface().showAllTables()) {
    // The poller advances the rev of a chat cursor at any time.
    const columns = tableName === 'chat_cursors' ? 'accountDid' : '*';
    const [rows] = await database.query(`SELECT ${columns} FROM "${tableName}"`);
    if (tableName !== MIGRATION_TABLE) storage[tableName] = rows;
  }
  return storage;
}

/** Writes a row for `user` into every table. Two users can pass the same identifiers. */
async function populateTables(user, { post, mutedDid, sendRequest }) {
  const position = buildPosition({ ...post, sortedAt: new Date().toISOString() });
  await user.api.put('/position/following').send(position).expect(200);
  await user.api.put(`/relationships/repost-mute/${mutedDid}`).expect(200);
  await registerPush(user, ['like'], 'shared-device-token');
  await PushDeliveryModel.create({ id: user.did, accountDid: user.did, deliveredAt: new Date() });
  await (await connectChat(user)).emitWithAck('message.send', sendRequest);
  await collectBackup(user);
  return createArchive(user, post);
}

let owner;
let otherAccount;
let identifiers;
let archive;

beforeAll(async () => {
  const environment = { PUSH_WEBHOOK_URL: fakeNetwork.url, PUSH_WEBHOOK_SECRET: 'secret' };
  await restartBackend({ environment });
});

beforeEach(async () => {
  const { sender, recipient, convoId } = await createDirectChat();
  [owner, otherAccount] = [sender, recipient];
  await otherAccount.api.delete('/session');
  identifiers = {
    post: await createPost(owner, 'Remember me'),
    mutedDid: (await createTestAccount()).did,
    sendRequest: buildSendRequest(convoId, 'Hello'),
  };
  archive = await populateTables(owner, identifiers);
});

afterEach(async () => {
  for (const account of [owner, otherAccount])
    await (await signIn(account)).api.delete('/account-data');
});

it('populateTables writes to every table', async () => {
  const emptyEntries = Object.entries(await readStorage()).filter(([, rows]) => rows.length === 0);

  expect(emptyEntries).toEqual([]);
});

describe("an account's rows and files", () => {
  it('are not shown to another account', async () => {
    const otherUser = await signIn(otherAccount);
    const readBody = async (path) => (await otherUser.api.get(path)).body;
    const messagesPath = `/conversations/${identifiers.sendRequest.convoId}/messages`;

    expect(await readBody('/position/following')).toBeNull();
    expect(await readBody('/relationships/repost-mute')).toEqual({ items: [] });
    expect(await readBody('/archives')).toEqual({ items: [] });
    expect(await readBody('/backup')).toBeNull();
    expect(await readBody('/backup/file')).toMatchObject({ error: { code: 'NOT_FOUND' } });
    expect((await readBody(messagesPath)).items[0]).not.toHaveProperty('clientId');
  });

  it('are unchanged by the writes and deletions of another account with the same identifiers', async () => {
    const expectedStorage = await readStorage();
    const otherUser = await signIn(otherAccount);

    await populateTables({ ...otherAccount, ...otherUser }, identifiers);
    for (const path of [
      `/relationships/repost-mute/${identifiers.mutedDid}`,
      `/archives/${archive.id}`,
      '/push/registration',
      '/backup',
      '/account-data',
    ]) {
      expect((await otherUser.api.delete(path)).ok).toBe(true);
    }

    await expect.poll(readStorage).toEqual(expectedStorage);
  });

  it('are all removed by DELETE /account-data', async () => {
    await owner.api.delete('/account-data').expect(204);

    await expect.poll(async () => Object.values(await readStorage()).flat()).toEqual([]);
  });
});
