import type { Request, Response } from 'express';

import { getAccountContext } from '../../shared/request-context.js';
import { suggestHashtags } from './hashtag-suggestions.js';
import * as searchService from './search.service.js';
import {
  actorSearchQuerySchema,
  postSearchQuerySchema,
  suggestionQuerySchema,
} from './search.validation.js';

export async function searchPosts(request: Request, response: Response): Promise<void> {
  const query = postSearchQuerySchema.parse(request.query);
  response.json(await searchService.searchPosts(getAccountContext(request), query));
}

export async function searchActors(request: Request, response: Response): Promise<void> {
  const query = actorSearchQuerySchema.parse(request.query);
  response.json(await searchService.searchActors(getAccountContext(request), query));
}

export async function getActorSuggestions(request: Request, response: Response): Promise<void> {
  const { q } = suggestionQuerySchema.parse(request.query);
  response.json(await searchService.suggestActors(getAccountContext(request), q));
}

export async function getHashtagSuggestions(request: Request, response: Response): Promise<void> {
  const { q } = suggestionQuerySchema.parse(request.query);
  response.json(await suggestHashtags(getAccountContext(request), q));
}
