import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as linkCardController from './link-card.controller.js';
import { linkCardPaths } from './link-card.openapi.js';

const router = Router();

router.get('/link-card', linkCardController.getLinkCard);

export const linkCardModule: ApiModule = { router, paths: linkCardPaths };
