import type { Request, Response } from 'express';

import { getAccountContext } from '../../shared/request-context.js';
import * as accountDataService from './account-data.service.js';

export async function deleteAccountData(request: Request, response: Response): Promise<void> {
  await accountDataService.deleteAccountData(getAccountContext(request));
  response.status(204).end();
}
