import { unzipSync } from 'fflate';
import { vi } from 'vitest';

export async function getBackup({ api }) {
  return (await api.get('/backup').expect(200)).body;
}

/** Starts a backup and returns its state once it has ended. */
export async function collectBackup(user) {
  await user.api.post('/backup').expect(200);
  await vi.waitUntil(async () => (await getBackup(user)).status !== 'collecting', {
    timeout: 25_000,
  });
  return getBackup(user);
}

/** Returns the contents of the backup's files by path. */
export async function downloadBackup({ api }) {
  const { body } = await api.get('/backup/file').responseType('blob').expect(200);
  const entries = Object.entries(unzipSync(body));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, Buffer.from(bytes)]));
}
