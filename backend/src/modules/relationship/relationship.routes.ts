import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import { deleteRepostMutes } from './mute.service.js';
import * as relationshipController from './relationship.controller.js';
import { relationshipPaths } from './relationship.openapi.js';
import { initRepostMuteModel } from './repost-mute.model.js';

const router = Router();

router.get('/relationships/:type', relationshipController.listRestrictedActors);
router.put('/relationships/:type/:did', relationshipController.createRelationship);
router.delete('/relationships/:type/:did', relationshipController.deleteRelationship);

export const relationshipModule: ApiModule = {
  router,
  paths: relationshipPaths,
  initModels: initRepostMuteModel,
  deleteAccountData: deleteRepostMutes,
};
