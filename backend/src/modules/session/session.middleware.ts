import type { NextFunction, Request, Response } from 'express';

import { getAppContext, setAccountContext } from '../../shared/request-context.js';
import { authenticateAccessToken } from './account-context.js';

export async function requireAccessToken(
  request: Request,
  response: Response,
  next: NextFunction,
): Promise<void> {
  const token = /^Bearer (.+)$/i.exec(request.get('authorization') ?? '')?.[1] ?? '';
  setAccountContext(request, await authenticateAccessToken(getAppContext(request), token));
  // Accounts on one device share its HTTP cache.
  response.set('Cache-Control', 'no-store');
  next();
}
