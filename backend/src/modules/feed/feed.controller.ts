import type { Request, Response } from 'express';

import { getAccountContext } from '../../shared/request-context.js';
import * as feedService from './feed.service.js';
import { feedParamsSchema, feedQuerySchema } from './feed.validation.js';
import { recheckItems } from './recheck.service.js';
import { recheckRequestSchema } from './recheck.validation.js';

export async function getFeedItems(request: Request, response: Response): Promise<void> {
  const feedRequest = {
    ...feedParamsSchema.parse(request.params),
    ...feedQuerySchema.parse(request.query),
    acceptLanguage: request.get('Accept-Language'),
  };
  response.json(await feedService.readFeedPage(getAccountContext(request), feedRequest));
}

export async function recheckFeedItems(request: Request, response: Response): Promise<void> {
  const { feedKey } = feedParamsSchema.parse(request.params);
  const { items } = recheckRequestSchema.parse(request.body);
  response.json({ items: await recheckItems(getAccountContext(request), feedKey, items) });
}
