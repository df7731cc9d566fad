import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as catchUpController from './catch-up.controller.js';
import { catchUpPaths } from './catch-up.openapi.js';
import { deleteCatchUps } from './catch-up.service.js';

const router = Router();

router.post('/catch-ups', catchUpController.startCatchUp);
router.post('/catch-ups/:catchUpId/scan', catchUpController.continueCatchUp);
router.get('/catch-ups/:catchUpId/items', catchUpController.listCatchUpItems);

export const catchUpModule: ApiModule = {
  router,
  paths: catchUpPaths,
  deleteAccountData: deleteCatchUps,
};
