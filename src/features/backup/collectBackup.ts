import { ApiError, isTransientError } from '@/api/ApiError';
import { fetchBackup, startBackup } from '@/api/backup';
import type { Backup } from '@/api/generated/types.gen';
import { waitForDuration } from '@/utils/waitForDuration';

import type { ExportTask } from './exportTask';

const POLL_INTERVAL_MS = 750;

/** The backend keeps collecting while the device is offline, so a failed poll changes nothing. */
async function pollBackup({ scope, signal }: ExportTask, previous: Backup): Promise<Backup | null> {
  await waitForDuration(POLL_INTERVAL_MS);
  try {
    return await fetchBackup(scope.api, signal);
  } catch (error) {
    if (isTransientError(error)) return previous;
    throw error;
  }
}

/**
 * Resolves once the backend holds a complete backup. If an interrupted export has left one there,
 * `confirmReuse` decides whether to return it.
 */
export async function collectBackup(
  task: ExportTask,
  confirmReuse: (backup: Backup) => Promise<boolean>,
): Promise<Backup> {
  const { scope, signal, onProgress } = task;
  let backup = await fetchBackup(scope.api, signal);
  if (backup?.status === 'ready' && (await confirmReuse(backup))) return backup;

  backup = await startBackup(scope.api, signal);
  while (backup?.status === 'collecting') {
    onProgress({
      step: 'collecting',
      completedCount: backup.processedMediaCount,
      totalCount: backup.mediaCount,
    });
    backup = await pollBackup(task, backup);
  }
  if (backup?.status === 'ready') return backup;
  throw new ApiError('BACKUP_FAILED', 'The backup job failed or was cancelled');
}
