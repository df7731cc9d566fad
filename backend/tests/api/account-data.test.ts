import { describe, expect, it } from 'vitest';

import { createArchive } from '../support/archives.js';
import { collectBackup } from '../support/backups.js';
import { listDataDirectory } from '../support/data-directory.js';
import { expectError } from '../support/expect-error.js';
import { createPost } from '../support/records.js';
import { getTestAppContext } from '../support/test-backend.js';
import { createTestUser, signIn } from '../support/test-user.js';

async function createUserWithData() {
  const user = await createTestUser();
  const post = await createPost(user, 'Remember me');
  const now = new Date().toISOString();
  await user.api
    .put('/position/following')
    .send({
      postUri: post.uri,
      sortedAt: now,
      offsetPx: 0,
      updatedAt: now,
      deviceId: 'device-1',
      deviceType: 'phone',
    })
    .expect(200);
  await createArchive(user, post);
  await collectBackup(user);
  return user;
}

async function listTablesMentioning(did) {
  const { database } = getTestAppContext();
  const tableNames = [];
  for (const tableName of await database.getQueryInterface().showAllTables()) {
    const [rows] = await database.query(`SELECT * FROM "${tableName}"`);
    if (JSON.stringify(rows).includes(did)) tableNames.push(tableName);
  }
  return tableNames.sort();
}

function listStoredFiles() {
  return Promise.all(['archives', 'backups'].map(listDataDirectory));
}

describe('DELETE /account-data', () => {
  it('deletes every row and file of the account', async () => {
    const filesBefore = await listStoredFiles();
    const user = await createUserWithData();

    await user.api.delete('/account-data').expect(204);

    expect(await listTablesMentioning(user.did)).toEqual([]);
    expect(await listStoredFiles()).toEqual(filesBefore);
  });

  it("ends the sessions of the account's other devices", async () => {
    const user = await createTestUser();
    const otherDevice = await signIn(user);

    await user.api.delete('/account-data').expect(204);

    expectError(await otherDevice.api.get('/archives'), 401, 'SESSION_REVOKED');
  });

  it("keeps other accounts' data", async () => {
    const [user, otherUser] = await Promise.all([createTestUser(), createUserWithData()]);

    await user.api.delete('/account-data').expect(204);

    expect(await listTablesMentioning(otherUser.did)).toEqual([
      'archives',
      'backups',
      'positions',
      'sessions',
    ]);
  });
});
