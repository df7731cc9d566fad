import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as mediaController from './media.controller.js';
import { mediaPaths } from './media.openapi.js';
import { prepareUploadDirectory } from './upload-storage.js';

const router = Router();

router.post('/media', mediaController.uploadMedia);
router.get('/media/jobs/:jobId', mediaController.getVideoJob);

export const mediaModule: ApiModule = {
  router,
  paths: mediaPaths,
  startJobs: prepareUploadDirectory,
};
