import type { BackupModel } from './backup.model.js';
import type { Backup } from './backup.validation.js';

export function mapBackup(row: BackupModel): Backup {
  const { id, accountDid, createdAt, ...fields } = row.get();
  return { ...fields, createdAt: createdAt.toISOString() };
}
