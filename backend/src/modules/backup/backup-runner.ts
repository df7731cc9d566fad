import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';

import PQueue from 'p-queue';

import type { AccountContext } from '../../shared/context.js';
import { deleteDirectory } from '../../shared/data-directory.js';
import { loadAccountContext } from '../session/account-context.js';
import { collectBackup } from './backup-collector.js';
import { getBackupDirectory, getZipFile } from './backup-files.js';
import { BackupWriter } from './backup-writer.js';
import type { BackupModel } from './backup.model.js';
import { zipDirectory } from './zip-directory.js';

const runQueue = new PQueue({ concurrency: 4 });
const controllersByBackupId = new Map<string, AbortController>();

async function writeBackup(
  { app, sessionId }: AccountContext,
  row: BackupModel,
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted();
  const account = await loadAccountContext(app, sessionId, { isBackground: true });
  const contentDirectory = path.join(getBackupDirectory(app, row.id), 'content');
  const zipFile = getZipFile(app, row.id);

  await mkdir(contentDirectory, { recursive: true });
  await collectBackup({ account, row, signal, writer: new BackupWriter(contentDirectory, signal) });
  await zipDirectory(contentDirectory, zipFile, signal);
  await deleteDirectory(contentDirectory);
  // Only a ready backup is served, so the status changes after the file is complete.
  await row.update({ status: 'ready', sizeBytes: (await stat(zipFile)).size });
  signal.throwIfAborted();
}

async function runBackup(
  account: AccountContext,
  row: BackupModel,
  controller: AbortController,
): Promise<void> {
  const { app } = account;
  try {
    await writeBackup(account, row, controller.signal);
  } catch (error) {
    if (!controller.signal.aborted) app.logger.warn({ err: error }, 'Failed to collect a backup');
    // Stops the downloads that were running beside the failed one.
    controller.abort();
    await deleteDirectory(getBackupDirectory(app, row.id)).finally(() =>
      row.update({ status: 'failed' }),
    );
  } finally {
    controllersByBackupId.delete(row.id);
  }
}

/** Collects the backup in the background, and records its progress and outcome in `row`. */
export function enqueueBackupRun(account: AccountContext, row: BackupModel): void {
  const controller = new AbortController();
  controllersByBackupId.set(row.id, controller);
  runQueue
    .add(() => runBackup(account, row, controller))
    .catch((error: unknown) => {
      account.app.logger.error({ err: error }, 'Failed to discard a failed backup');
    });
}

/** A cancelled run deletes its own files as it stops. Returns whether `backupId` had a run. */
export function cancelBackupRun(backupId: string): boolean {
  const controller = controllersByBackupId.get(backupId);
  controller?.abort();
  return controller !== undefined;
}

export function cancelAllBackupRuns(): Promise<void> {
  for (const controller of controllersByBackupId.values()) controller.abort();
  return runQueue.onIdle();
}
