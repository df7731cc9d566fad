import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as searchController from './search.controller.js';
import { searchPaths } from './search.openapi.js';

const router = Router();

router.get('/search/posts', searchController.searchPosts);
router.get('/search/actors', searchController.searchActors);
router.get('/suggestions/actors', searchController.getActorSuggestions);
router.get('/suggestions/hashtags', searchController.getHashtagSuggestions);

export const searchModule: ApiModule = { router, paths: searchPaths };
