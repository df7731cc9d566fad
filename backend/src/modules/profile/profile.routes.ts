import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as profileController from './profile.controller.js';
import { profilePaths } from './profile.openapi.js';

const router = Router();

router.patch('/profile', profileController.updateProfile);
router.get('/profiles/:actor', profileController.getProfile);
router.get('/profiles/:did/feeds/:tab', profileController.getProfileFeed);
router.get('/profiles/:did/connections/:type', profileController.listConnections);

export const profileModule: ApiModule = { router, paths: profilePaths };
