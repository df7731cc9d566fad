import { createStore } from 'zustand';

import { deleteBackup } from '@/api/backup';
import type { Backup } from '@/api/generated/types.gen';
import type { AccountScope } from '@/auth/AccountScope';
import { confirmAction } from '@/components/dialog';
import type { DeviceServices } from '@/services/DeviceServices';
import { memoizeByAccount } from '@/storage/instanceCache';
import { formatClockTime } from '@/utils/formatTime';

import { collectBackup } from './collectBackup';
import { createBackupFile } from './createBackupFile';
import type { ExportProgress, ExportTask } from './exportTask';

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; progress: ExportProgress; cancelExport: () => void }
  | { status: 'completed'; backup: Backup; fileName: string; fileUri: string }
  | { status: 'failed'; error: unknown };

/** Outside the screen, so that an export continues after the screen unmounts. */
export const getExportStore = memoizeByAccount(() =>
  createStore<ExportState>(() => ({ status: 'idle' })),
);

function confirmReuse({ createdAt }: Backup): Promise<boolean> {
  return confirmAction({
    title: 'Finish your last export?',
    message: `The backup that you started at ${formatClockTime(createdAt)} is ready to download.`,
    confirmLabel: 'Download it',
    cancelLabel: 'Make a new one',
  });
}

/** A failure needs no handling: the backend's copy expires after a day. */
async function discardServerCopy({ api }: AccountScope): Promise<void> {
  await Promise.allSettled([deleteBackup(api)]);
}

async function runExport(task: ExportTask, handle: string, isRetry: boolean): Promise<ExportState> {
  try {
    const backup = await collectBackup(task, async (existing) => isRetry || confirmReuse(existing));
    const [date] = backup.createdAt.split('T');
    const fileName = `dogear-${handle}-${date}.zip`;
    const fileUri = await createBackupFile(task, backup, fileName);
    return { status: 'completed', backup, fileName, fileUri };
  } catch (error) {
    return task.signal.aborted ? { status: 'idle' } : { status: 'failed', error };
  }
}

/** Publishes its progress in the account's export store, and resolves with the final state. */
export async function exportBackup(
  scope: AccountScope,
  services: DeviceServices,
  handle: string,
): Promise<ExportState> {
  const store = getExportStore(scope.did);
  const previousState = store.getState();
  if (previousState.status === 'running') return previousState;

  const controller = new AbortController();
  function publishProgress(progress: ExportProgress): void {
    store.setState({ status: 'running', progress, cancelExport: () => controller.abort() }, true);
  }

  publishProgress({ step: 'collecting', completedCount: 0, totalCount: 0 });
  const task = { scope, services, signal: controller.signal, onProgress: publishProgress };
  const state = await runExport(task, handle, previousState.status === 'failed');
  // After a failure the copy stays, so that a retry only has to download it.
  if (state.status !== 'failed') await discardServerCopy(scope);
  store.setState(state, true);
  return state;
}
