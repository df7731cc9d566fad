import type { Request, Response } from 'express';

import { pageQuerySchema } from '../../shared/common.validation.js';
import { getAccountContext } from '../../shared/request-context.js';
import * as exploreService from './explore.service.js';

export async function getTrendingHashtags(request: Request, response: Response): Promise<void> {
  response.json(await exploreService.listTrendingHashtags(getAccountContext(request)));
}

export async function getSuggestedFeeds(request: Request, response: Response): Promise<void> {
  const { cursor } = pageQuerySchema.parse(request.query);
  response.json(await exploreService.listSuggestedFeeds(getAccountContext(request), cursor));
}
