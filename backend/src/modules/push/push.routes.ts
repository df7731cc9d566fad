import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as pushController from './push.controller.js';
import { startPushJobs } from './push.jobs.js';
import { initPushModels } from './push.model.js';
import { pushPaths } from './push.openapi.js';
import { deleteDeliveries } from './push.service.js';
import { pushWebhookPayloadSchema } from './push.validation.js';

const router = Router();

router.get('/push/status', pushController.getPushStatus);
router.put('/push/registration', pushController.saveRegistration);
router.delete('/push/registration', pushController.deleteRegistration);

export const pushModule: ApiModule = {
  router,
  paths: pushPaths,
  schemas: { PushWebhookPayload: pushWebhookPayloadSchema },
  initModels: initPushModels,
  startJobs: startPushJobs,
  deleteAccountData: deleteDeliveries,
};
