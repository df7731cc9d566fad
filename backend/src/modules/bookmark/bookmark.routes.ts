import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as bookmarkController from './bookmark.controller.js';
import { bookmarkPaths } from './bookmark.openapi.js';

const router = Router();

router.get('/bookmarks', bookmarkController.listBookmarks);
router.put('/bookmarks/:postUri', bookmarkController.createBookmark);
router.delete('/bookmarks/:postUri', bookmarkController.deleteBookmark);

export const bookmarkModule: ApiModule = { router, paths: bookmarkPaths };
