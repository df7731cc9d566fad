import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as publishController from './publish.controller.js';
import { publishPaths } from './publish.openapi.js';

const router = Router();

router.post('/posts', publishController.publishPosts);
router.get('/interaction-settings', publishController.getInteractionSettings);

export const publishModule: ApiModule = { router, paths: publishPaths };
