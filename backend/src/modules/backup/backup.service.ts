import { randomUUID } from 'node:crypto';

import { Op } from 'sequelize';
import type { WhereOptions } from 'sequelize';

import type { AccountContext, AppContext } from '../../shared/context.js';
import { deleteDirectory } from '../../shared/data-directory.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { getBackupDirectory, getZipFile } from './backup-files.js';
import { cancelBackupRun, enqueueBackupRun } from './backup-runner.js';
import { mapBackup } from './backup.mapper.js';
import { BackupModel } from './backup.model.js';
import type { Backup } from './backup.validation.js';

const BACKUP_LIFETIME_MS = 24 * 60 * 60_000;

function getExpiryCutoff(): Date {
  return new Date(Date.now() - BACKUP_LIFETIME_MS);
}

function findUnexpiredRow(accountDid: string): Promise<BackupModel | null> {
  return BackupModel.findOne({ where: { accountDid, createdAt: { [Op.gt]: getExpiryCutoff() } } });
}

async function deleteBackups(app: AppContext, where: WhereOptions<BackupModel>): Promise<void> {
  for (const row of await BackupModel.findAll({ where })) {
    await row.destroy();
    const wasRunning = cancelBackupRun(row.id);
    if (!wasRunning) await deleteDirectory(getBackupDirectory(app, row.id));
  }
}

/** Replaces the account's backup, unless one is being collected: that one is returned instead. */
export async function startBackup(account: AccountContext): Promise<Backup> {
  const { app, did: accountDid } = account;
  await deleteBackups(app, { accountDid, status: { [Op.ne]: 'collecting' } });

  // accountDid is unique, so only one of several concurrent requests inserts its row.
  const id = randomUUID();
  await BackupModel.bulkCreate([{ id, accountDid, status: 'collecting', createdAt: new Date() }], {
    ignoreDuplicates: true,
  });
  const row = await BackupModel.findOne({ where: { accountDid }, rejectOnEmpty: true });
  if (row.id === id) enqueueBackupRun(account, row);
  return mapBackup(row);
}

export async function findBackup({ did }: AccountContext): Promise<Backup | null> {
  const row = await findUnexpiredRow(did);
  return row && mapBackup(row);
}

export async function getBackupFile({ app, did }: AccountContext): Promise<string> {
  const row = await findUnexpiredRow(did);
  if (row?.status !== 'ready') throw new HttpError(404, 'NOT_FOUND', 'No backup is ready');
  return getZipFile(app, row.id);
}

export function deleteBackup(accountDid: string, app: AppContext): Promise<void> {
  return deleteBackups(app, { accountDid });
}

export function deleteExpiredBackups(app: AppContext): Promise<void> {
  return deleteBackups(app, { createdAt: { [Op.lte]: getExpiryCutoff() } });
}
