import type { Request, Response } from 'express';

import { getAccountContext } from '../../shared/request-context.js';
import * as positionService from './position.service.js';
import { positionParamsSchema, positionSchema } from './position.validation.js';

export async function getPosition(request: Request, response: Response): Promise<void> {
  const { feedKey } = positionParamsSchema.parse(request.params);
  response.json(await positionService.findPosition(getAccountContext(request), feedKey));
}

export async function savePosition(request: Request, response: Response): Promise<void> {
  const { feedKey } = positionParamsSchema.parse(request.params);
  const position = positionSchema.parse(request.body);
  response.json(await positionService.savePosition(getAccountContext(request), feedKey, position));
}
