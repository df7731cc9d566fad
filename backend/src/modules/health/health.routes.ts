import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as healthController from './health.controller.js';
import { healthPaths } from './health.openapi.js';

const publicRouter = Router();

publicRouter.get('/health', healthController.getHealth);

export const healthModule: ApiModule = { publicRouter, paths: healthPaths };
