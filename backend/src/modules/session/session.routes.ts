import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as sessionController from './session.controller.js';
import { startSessionJobs } from './session.jobs.js';
import { initSessionModel } from './session.model.js';
import { sessionPaths } from './session.openapi.js';
import { deleteAccountSessions } from './session.service.js';

const publicRouter = Router();
const router = Router();

publicRouter.post('/session', sessionController.createSession);
publicRouter.post('/session/refresh', sessionController.refreshSession);
router.delete('/session', sessionController.deleteSession);

export const sessionModule: ApiModule = {
  publicRouter,
  router,
  paths: sessionPaths,
  initModels: initSessionModel,
  startJobs: startSessionJobs,
  deleteAccountData: deleteAccountSessions,
};
