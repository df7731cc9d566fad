import { setTimeout as sleep } from 'node:timers/promises';

import { archiveSchema } from '../../src/modules/archive/archive.validation.js';
import { backupSchema } from '../../src/modules/backup/backup.validation.js';
import type { ApiClient } from './api-client.js';
import { buildPosition } from './request-bodies.js';
import { WORKLOAD_KEYWORD } from './workload.js';
import type { Workload } from './workload.js';

const BACKUP_POLL_INTERVAL_MS = 50;

export async function callDeviceEndpoints(client: ApiClient, workload: Workload): Promise<void> {
  const { rootPost } = workload;
  await client.call('PUT /position/following (first)', { body: buildPosition(rootPost) });
  await client.call('PUT /position/following', { body: buildPosition(rootPost) });
  await client.call('GET /position/following');

  await client.call('PUT /push/registration', {
    body: { deviceToken: `${WORKLOAD_KEYWORD}-token`, platform: 'ios', categories: ['like'] },
  });
  await client.call('DELETE /push/registration');
}

export async function callArchiveEndpoints(client: ApiClient, workload: Workload): Promise<void> {
  const rootUri = workload.rootPost.uri;
  await client.call('POST /archives (image)', { body: { rootUri, format: 'image' } });
  const archive = await client.call('POST /archives (page)', { body: { rootUri, format: 'html' } });

  const params = { id: archiveSchema.parse(archive).id };
  await client.call('GET /archives');
  await client.call('GET /archives/:id/thread.html', { params });
  await client.call('DELETE /archives/:id', { params });
}

export async function callBackupEndpoints(client: ApiClient): Promise<void> {
  await client.call('POST /backup');
  while (backupSchema.parse(await client.call('GET /backup')).status === 'collecting') {
    await sleep(BACKUP_POLL_INTERVAL_MS);
  }
  await client.call('GET /backup/file');
  await client.call('DELETE /backup');
}
