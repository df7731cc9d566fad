import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as notificationController from './notification.controller.js';
import { addNotificationPollTasks } from './notification.jobs.js';
import { notificationPaths } from './notification.openapi.js';

const router = Router();

router.get('/notifications', notificationController.listNotifications);
router.get('/notifications/unread-count', notificationController.getUnreadCount);
router.put('/notifications/seen', notificationController.markSeen);

export const notificationModule: ApiModule = {
  router,
  paths: notificationPaths,
  registerHandlers: addNotificationPollTasks,
};
