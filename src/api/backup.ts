import { z } from 'zod';

import type { ApiClient } from './client';
import type { Backup } from './generated/types.gen';
import { zBackup } from './generated/zod.gen';

const PATH = '/backup';
const DELETE_TIMEOUT_MS = 3000;

export function startBackup(api: ApiClient, signal: AbortSignal): Promise<Backup> {
  return api.request({ method: 'POST', path: PATH, schema: zBackup, signal });
}

export function fetchBackup(api: ApiClient, signal: AbortSignal): Promise<Backup | null> {
  return api.request({ path: PATH, schema: zBackup.nullable(), signal });
}

export function deleteBackup(api: ApiClient): Promise<void> {
  return api.request({
    method: 'DELETE',
    path: PATH,
    schema: z.void(),
    timeoutMs: DELETE_TIMEOUT_MS,
  });
}

export function getBackupFileUrl(api: ApiClient): string {
  return `${api.baseUrl}${PATH}/file`;
}
