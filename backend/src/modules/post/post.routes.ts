import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as postController from './post.controller.js';
import { postPaths } from './post.openapi.js';

const router = Router();

router.get('/posts/:postUri', postController.getPost);
router.delete('/posts/:postUri', postController.deletePost);
router.put('/posts/:postUri/engagements/:engagementType', postController.createEngagement);
router.delete('/posts/:postUri/engagements/:engagementType', postController.deleteEngagement);
router.put('/posts/:postUri/thread-mute', postController.muteThread);
router.delete('/posts/:postUri/thread-mute', postController.unmuteThread);
router.get('/posts/:postUri/likes', postController.listLikers);
router.get('/posts/:postUri/reposts', postController.listReposters);
router.get('/posts/:postUri/quotes', postController.listQuotes);

export const postModule: ApiModule = { router, paths: postPaths };
