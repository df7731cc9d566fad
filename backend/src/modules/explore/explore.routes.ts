import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as exploreController from './explore.controller.js';
import { explorePaths } from './explore.openapi.js';

const router = Router();

router.get('/explore/hashtags', exploreController.getTrendingHashtags);
router.get('/explore/feeds', exploreController.getSuggestedFeeds);

export const exploreModule: ApiModule = { router, paths: explorePaths };
