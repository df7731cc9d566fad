import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as positionController from './position.controller.js';
import { initPositionModel } from './position.model.js';
import { positionPaths } from './position.openapi.js';
import { deletePositions } from './position.service.js';

const router = Router();

router.get('/position/:feedKey', positionController.getPosition);
router.put('/position/:feedKey', positionController.savePosition);

export const positionModule: ApiModule = {
  router,
  paths: positionPaths,
  initModels: initPositionModel,
  deleteAccountData: deletePositions,
};
