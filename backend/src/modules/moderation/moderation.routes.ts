import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as moderationController from './moderation.controller.js';
import { moderationPaths } from './moderation.openapi.js';

const router = Router();

router.get('/muted-words', moderationController.listMutedWords);
router.post('/muted-words', moderationController.addMutedWord);
router.delete('/muted-words', moderationController.removeMutedWord);
router.get('/content-filters', moderationController.getContentFilters);
router.patch('/content-filters', moderationController.changeContentFilter);
router.post('/reports', moderationController.createReport);

export const moderationModule: ApiModule = { router, paths: moderationPaths };
