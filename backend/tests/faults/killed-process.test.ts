import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { startBackendProcess } from '../../dev/backend-process/backend-process.js';
import { startFakeNetwork } from '../../dev/network/fake-network.js';
import { ApiClient } from '../../dev/workload/api-client.js';
import { buildPosition } from '../../dev/workload/request-bodies.js';
import { createWorkloadAccount, seedWorkload } from '../../dev/workload/seed-workload.js';

const WRITER_COUNT = 5;
const MIN_WRITE_COUNT = 10;
const MEDIA_PATH_PATTERN = /^\/cdn\/|\.getBlob$/;

const network = await startFakeNetwork({ port: 0 });
const workload = await seedWorkload(network.seedTarget, 0.1);
const dataDirectory = await mkdtemp(path.join(tmpdir(), 'dogear-test-'));
const acknowledgedOffsetsByHandle = new Map();
let backend;
let partialArchiveId;

function startBackend(transport) {
  return startBackendProcess({ settings: network.settings, transport, dataDirectory });
}

/** Leaves an archive and a backup half written. */
function fetchWithStalledMedia(url, init) {
  if (MEDIA_PATH_PATTERN.test(url.pathname)) return new Promise(() => undefined);
  return network.fetch(url, init);
}

async function signIn(handle) {
  const client = new ApiClient(backend.url);
  await client.signIn(handle);
  return client;
}

function listFiles(directoryName) {
  return readdir(path.join(dataDirectory, directoryName), { recursive: true });
}

/** Writes increasing offsets until a write fails. */
async function writePositions() {
  const { handle } = await createWorkloadAccount(network.seedTarget);
  const client = await signIn(handle);
  for (let offsetPx = 1; ; offsetPx += 1) {
    const updatedAt = new Date(offsetPx).toISOString();
    const body = { ...buildPosition(workload.rootPost), offsetPx, updatedAt };
    await client.call('PUT /position/following', { body });
    acknowledgedOffsetsByHandle.set(handle, offsetPx);
  }
}

async function areAllWritesRunning() {
  const offsets = [...acknowledgedOffsetsByHandle.values()];
  return (
    offsets.filter((offsetPx) => offsetPx >= MIN_WRITE_COUNT).length === WRITER_COUNT &&
    (await listFiles('archives')).length > 0 &&
    (await listFiles('backups')).some((file) => file.endsWith('posts.jsonl'))
  );
}

beforeAll(async () => {
  backend = await startBackend(fetchWithStalledMedia);
  const client = await signIn(workload.handle);
  const writes = Promise.allSettled([
    client.call('POST /backup'),
    client.call('POST /archives', { body: { rootUri: workload.rootPost.uri, format: 'html' } }),
    ...Array.from({ length: WRITER_COUNT }, writePositions),
  ]);
  await vi.waitUntil(areAllWritesRunning, { timeout: 30_000 });
  [partialArchiveId] = await listFiles('archives');

  await backend.stop('SIGKILL');
  await writes;
  backend = await startBackend(network.fetch);
}, 120_000);

afterAll(async () => {
  await backend.stop();
  await network.close();
  await rm(dataDirectory, { recursive: true });
});

describe('a backend that was killed during writes', () => {
  it('has every position that it acknowledged', async () => {
    for (const [handle, acknowledgedOffsetPx] of acknowledgedOffsetsByHandle) {
      const client = await signIn(handle);

      const { offsetPx } = await client.call('GET /position/following');

      expect(offsetPx).toBeGreaterThanOrEqual(acknowledgedOffsetPx);
    }
  });

  it('reports the partial backup as failed', async () => {
    const client = await signIn(workload.handle);

    expect(await client.call('GET /backup')).toMatchObject({ status: 'failed' });
    await expect(client.call('GET /backup/file')).rejects.toThrow('NOT_FOUND');
  });

  it('does not serve the partial archive', async () => {
    const response = await fetch(`${backend.url}/archives/${partialArchiveId}/thread.html`);

    expect(response.status).toBe(404);
  });

  it.each(['archives', 'backups'])('has deleted the partial files in %s', async (directoryName) => {
    expect(await listFiles(directoryName)).toEqual([]);
  });
});
