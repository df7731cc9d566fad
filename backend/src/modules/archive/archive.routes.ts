import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as archiveController from './archive.controller.js';
import { initArchiveModel } from './archive.model.js';
import { archivePaths } from './archive.openapi.js';
import { deleteAccountArchives, startArchiving } from './archive.service.js';

const publicRouter = Router();
const router = Router();

router.post('/archives', archiveController.createArchive);
router.get('/archives', archiveController.listArchives);
router.delete('/archives/:id', archiveController.deleteArchive);
publicRouter.get('/archives/:id/:fileName', archiveController.sendArchiveFile);

export const archiveModule: ApiModule = {
  publicRouter,
  router,
  paths: archivePaths,
  initModels: initArchiveModel,
  startJobs: startArchiving,
  deleteAccountData: deleteAccountArchives,
};
