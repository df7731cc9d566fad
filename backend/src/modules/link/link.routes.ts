import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as linkController from './link.controller.js';
import { linkPaths } from './link.openapi.js';

const router = Router();

router.get('/handles/:handle', linkController.resolveHandle);
router.get('/short-links/:code', linkController.resolveShortLink);

export const linkModule: ApiModule = { router, paths: linkPaths };
