import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as feedController from './feed.controller.js';
import { feedPaths } from './feed.openapi.js';

const router = Router();

router.get('/feeds/:feedKey/items', feedController.getFeedItems);
router.post('/feeds/:feedKey/recheck', feedController.recheckFeedItems);

export const feedModule: ApiModule = { router, paths: feedPaths };
