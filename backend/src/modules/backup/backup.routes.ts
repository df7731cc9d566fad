import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as backupController from './backup.controller.js';
import { startBackupJobs } from './backup.jobs.js';
import { initBackupModel } from './backup.model.js';
import { backupPaths } from './backup.openapi.js';
import { deleteBackup } from './backup.service.js';

const router = Router();

router.post('/backup', backupController.startBackup);
router.get('/backup', backupController.getBackup);
router.delete('/backup', backupController.deleteBackup);
router.get('/backup/file', backupController.sendBackupFile);

export const backupModule: ApiModule = {
  router,
  paths: backupPaths,
  initModels: initBackupModel,
  startJobs: startBackupJobs,
  deleteAccountData: deleteBackup,
};
