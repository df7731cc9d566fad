import type { Request, Response } from 'express';

import { getAccountContext } from '../../shared/request-context.js';
import * as catchUpService from './catch-up.service.js';
import {
  catchUpInputSchema,
  catchUpItemsQuerySchema,
  catchUpParamsSchema,
} from './catch-up.validation.js';

export async function startCatchUp(request: Request, response: Response): Promise<void> {
  const input = catchUpInputSchema.parse(request.body);
  response.json(await catchUpService.startCatchUp(getAccountContext(request), input));
}

export async function continueCatchUp(request: Request, response: Response): Promise<void> {
  const { catchUpId } = catchUpParamsSchema.parse(request.params);
  response.json(await catchUpService.continueCatchUp(getAccountContext(request), catchUpId));
}

export async function listCatchUpItems(request: Request, response: Response): Promise<void> {
  const { catchUpId } = catchUpParamsSchema.parse(request.params);
  const query = catchUpItemsQuerySchema.parse(request.query);
  response.json(
    await catchUpService.listCatchUpItems(getAccountContext(request), catchUpId, query),
  );
}
