import type { Request, Response } from 'express';

import { getAccountContext } from '../../shared/request-context.js';
import { readFeedSummary } from './feed-summary.service.js';
import * as savedFeedService from './saved-feed.service.js';
import {
  feedUriParamsSchema,
  savedFeedInputSchema,
  savedFeedOrderSchema,
} from './saved-feed.validation.js';

export async function getFeedSummary(request: Request, response: Response): Promise<void> {
  const { feedUri } = feedUriParamsSchema.parse(request.params);
  response.json(await readFeedSummary(getAccountContext(request), feedUri));
}

export async function listSavedFeeds(request: Request, response: Response): Promise<void> {
  response.json(await savedFeedService.listSavedFeeds(getAccountContext(request)));
}

export async function reorderSavedFeeds(request: Request, response: Response): Promise<void> {
  const { feedUris } = savedFeedOrderSchema.parse(request.body);
  await savedFeedService.reorderSavedFeeds(getAccountContext(request), feedUris);
  response.status(204).end();
}

export async function saveFeed(request: Request, response: Response): Promise<void> {
  const { feedUri } = feedUriParamsSchema.parse(request.params);
  const { isPinned } = savedFeedInputSchema.parse(request.body);
  await savedFeedService.saveFeed(getAccountContext(request), feedUri, isPinned);
  response.status(204).end();
}

export async function removeSavedFeed(request: Request, response: Response): Promise<void> {
  const { feedUri } = feedUriParamsSchema.parse(request.params);
  await savedFeedService.removeSavedFeed(getAccountContext(request), feedUri);
  response.status(204).end();
}
