import type { StopFunction } from '../../shared/api-module.js';
import type { AppContext } from '../../shared/context.js';
import { deleteOrphanDirectories } from '../../shared/data-directory.js';
import { startExpiryJob } from '../../shared/expiry-job.js';
import { getBackupsDirectory } from './backup-files.js';
import { cancelAllBackupRuns } from './backup-runner.js';
import { BackupModel } from './backup.model.js';
import { deleteExpiredBackups } from './backup.service.js';

/** Fails the backups that a killed process was collecting, and deletes their files. */
async function discardInterruptedBackups(app: AppContext): Promise<void> {
  await BackupModel.update({ status: 'failed' }, { where: { status: 'collecting' } });
  const readyRows = await BackupModel.findAll({ where: { status: 'ready' } });
  await deleteOrphanDirectories(getBackupsDirectory(app), readyRows);
}

export async function startBackupJobs(app: AppContext): Promise<StopFunction> {
  await discardInterruptedBackups(app);
  const timer = await startExpiryJob(app, deleteExpiredBackups);

  return () => {
    clearInterval(timer);
    return cancelAllBackupRuns();
  };
}
