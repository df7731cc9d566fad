import type { Request, Response } from 'express';

import { pageQuerySchema } from '../../shared/common.validation.js';
import { getAccountContext } from '../../shared/request-context.js';
import { readProfileFeedPage } from './profile-feed.service.js';
import * as profileUpdateService from './profile-update.service.js';
import * as profileService from './profile.service.js';
import {
  connectionParamsSchema,
  profileFeedParamsSchema,
  profileParamsSchema,
  profileUpdateSchema,
} from './profile.validation.js';

export async function getProfile(request: Request, response: Response): Promise<void> {
  const { actor } = profileParamsSchema.parse(request.params);
  response.json(await profileService.readProfile(getAccountContext(request), actor));
}

export async function getProfileFeed(request: Request, response: Response): Promise<void> {
  const params = profileFeedParamsSchema.parse(request.params);
  const { cursor } = pageQuerySchema.parse(request.query);
  response.json(await readProfileFeedPage(getAccountContext(request), params, cursor));
}

export async function listConnections(request: Request, response: Response): Promise<void> {
  const params = connectionParamsSchema.parse(request.params);
  const { cursor } = pageQuerySchema.parse(request.query);
  response.json(await profileService.listConnections(getAccountContext(request), params, cursor));
}

export async function updateProfile(request: Request, response: Response): Promise<void> {
  const update = profileUpdateSchema.parse(request.body);
  await profileUpdateService.updateProfile(getAccountContext(request), update);
  response.status(204).end();
}
