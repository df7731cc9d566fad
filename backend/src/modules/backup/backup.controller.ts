import type { Request, Response } from 'express';

import { getAccountContext } from '../../shared/request-context.js';
import * as backupService from './backup.service.js';

export async function startBackup(request: Request, response: Response): Promise<void> {
  response.json(await backupService.startBackup(getAccountContext(request)));
}

export async function getBackup(request: Request, response: Response): Promise<void> {
  response.json(await backupService.findBackup(getAccountContext(request)));
}

export async function deleteBackup(request: Request, response: Response): Promise<void> {
  const { did, app } = getAccountContext(request);
  await backupService.deleteBackup(did, app);
  response.status(204).end();
}

export async function sendBackupFile(request: Request, response: Response): Promise<void> {
  const file = await backupService.getBackupFile(getAccountContext(request));
  // The default data directory is a dotfile.
  response.sendFile(file, { dotfiles: 'allow' });
}
