import path from 'node:path';

import type { AppContext } from '../../shared/context.js';

export function getBackupsDirectory(app: AppContext): string {
  return path.join(app.config.dataDirectory, 'backups');
}

export function getBackupDirectory(app: AppContext, id: string): string {
  return path.join(getBackupsDirectory(app), id);
}

export function getZipFile(app: AppContext, id: string): string {
  return path.join(getBackupDirectory(app, id), 'backup.zip');
}
