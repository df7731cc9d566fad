import type { Request, Response } from 'express';

import { getAccountContext } from '../../shared/request-context.js';
import { getDefaultInteractionSettings } from './interaction-settings.js';
import * as publishService from './publish.service.js';
import { publishRequestSchema } from './publish.validation.js';

export async function publishPosts(request: Request, response: Response): Promise<void> {
  const publishRequest = publishRequestSchema.parse(request.body);
  response.json(await publishService.publishPosts(getAccountContext(request), publishRequest));
}

export async function getInteractionSettings(request: Request, response: Response): Promise<void> {
  response.json(await getDefaultInteractionSettings(getAccountContext(request)));
}
