import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as threadController from './thread.controller.js';
import { threadPaths } from './thread.openapi.js';

const router = Router();

router.get('/threads/:postUri', threadController.getThread);
router.get('/threads/:postUri/replies', threadController.getReplies);

export const threadModule: ApiModule = { router, paths: threadPaths };
