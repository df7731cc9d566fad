import { Router } from 'express';

import type { ApiModule } from '../../shared/api-module.js';
import * as accountDataController from './account-data.controller.js';
import { accountDataPaths } from './account-data.openapi.js';

const router = Router();

router.delete('/account-data', accountDataController.deleteAccountData);

export const accountDataModule: ApiModule = { router, paths: accountDataPaths };
