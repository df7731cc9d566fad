import type { Request, Response } from 'express';

import { getAppContext } from '../../shared/request-context.js';
import * as linkService from './link.service.js';
import { handleParamsSchema, shortLinkParamsSchema } from './link.validation.js';

export async function resolveHandle(request: Request, response: Response): Promise<void> {
  const { handle } = handleParamsSchema.parse(request.params);
  response.json(await linkService.resolveHandle(getAppContext(request), handle));
}

export async function resolveShortLink(request: Request, response: Response): Promise<void> {
  const { code } = shortLinkParamsSchema.parse(request.params);
  response.json(await linkService.resolveShortLink(getAppContext(request), code));
}
