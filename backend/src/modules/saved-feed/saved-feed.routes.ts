import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as savedFeedController from './saved-feed.controller.js';
import { savedFeedPaths } from './saved-feed.openapi.js';

const router = Router();

router.get('/feeds/:feedUri/summary', savedFeedController.getFeedSummary);
router.get('/saved-feeds', savedFeedController.listSavedFeeds);
router.patch('/saved-feeds', savedFeedController.reorderSavedFeeds);
router.put('/saved-feeds/:feedUri', savedFeedController.saveFeed);
router.delete('/saved-feeds/:feedUri', savedFeedController.removeSavedFeed);

export const savedFeedModule: ApiModule = { router, paths: savedFeedPaths };
