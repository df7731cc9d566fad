import type { Request, Response } from 'express';

import { getAccountContext, getAppContext } from '../../shared/request-context.js';
import * as sessionService from './session.service.js';
import { credentialsSchema, refreshRequestSchema } from './session.validation.js';

export async function createSession(request: Request, response: Response): Promise<void> {
  const credentials = credentialsSchema.parse(request.body);
  response.json(await sessionService.createSession(getAppContext(request), credentials));
}

export async function refreshSession(request: Request, response: Response): Promise<void> {
  const { refreshJwt } = refreshRequestSchema.parse(request.body);
  response.json(await sessionService.refreshSession(getAppContext(request), refreshJwt));
}

export async function deleteSession(request: Request, response: Response): Promise<void> {
  await sessionService.deleteSession(getAccountContext(request));
  response.status(204).end();
}
