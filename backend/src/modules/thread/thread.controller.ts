import type { Request, Response } from 'express';

import { getAccountContext } from '../../shared/request-context.js';
import * as threadService from './thread.service.js';
import { threadParamsSchema } from './thread.validation.js';

export async function getThread(request: Request, response: Response): Promise<void> {
  const { postUri } = threadParamsSchema.parse(request.params);
  response.json(await threadService.readThread(getAccountContext(request), postUri));
}

export async function getReplies(request: Request, response: Response): Promise<void> {
  const { postUri } = threadParamsSchema.parse(request.params);
  response.json(await threadService.readReplies(getAccountContext(request), postUri));
}
