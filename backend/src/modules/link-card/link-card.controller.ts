import type { Request, Response } from 'express';

import { getAppContext } from '../../shared/request-context.js';
import * as linkCardService from './link-card.service.js';
import { linkCardQuerySchema } from './link-card.validation.js';

export async function getLinkCard(request: Request, response: Response): Promise<void> {
  const { url } = linkCardQuerySchema.parse(request.query);
  response.json(await linkCardService.previewLinkCard(getAppContext(request), url));
}
