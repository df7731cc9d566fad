import type { Request, Response } from 'express';

import { getAppContext } from '../../shared/request-context.js';

export async function getHealth(request: Request, response: Response): Promise<void> {
  await getAppContext(request).database.authenticate();
  response.json({ status: 'ok' });
}
