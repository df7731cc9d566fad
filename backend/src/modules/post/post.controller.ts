import type { Request, Response } from 'express';

import { pageQuerySchema } from '../../shared/common.validation.js';
import { getAccountContext } from '../../shared/request-context.js';
import * as engagementService from './engagement.service.js';
import * as activityService from './post-activity.service.js';
import {
  engagementParamsSchema,
  engagementQuerySchema,
  postParamsSchema,
  postVersionSchema,
} from './post-request.validation.js';
import * as postService from './post.service.js';

export async function getPost(request: Request, response: Response): Promise<void> {
  const { postUri } = postParamsSchema.parse(request.params);
  response.json(await postService.readPost(getAccountContext(request), postUri));
}

export async function deletePost(request: Request, response: Response): Promise<void> {
  const { postUri } = postParamsSchema.parse(request.params);
  await postService.deletePost(getAccountContext(request), postUri);
  response.status(204).end();
}

export async function createEngagement(request: Request, response: Response): Promise<void> {
  const params = engagementParamsSchema.parse(request.params);
  const { cid } = postVersionSchema.parse(request.body);
  response.json(await engagementService.createEngagement(getAccountContext(request), params, cid));
}

export async function deleteEngagement(request: Request, response: Response): Promise<void> {
  const params = engagementParamsSchema.parse(request.params);
  const { recordUri } = engagementQuerySchema.parse(request.query);
  await engagementService.deleteEngagement(getAccountContext(request), params, recordUri);
  response.status(204).end();
}

export async function muteThread(request: Request, response: Response): Promise<void> {
  const { postUri } = postParamsSchema.parse(request.params);
  await postService.muteThread(getAccountContext(request), postUri);
  response.status(204).end();
}

export async function unmuteThread(request: Request, response: Response): Promise<void> {
  const { postUri } = postParamsSchema.parse(request.params);
  await postService.unmuteThread(getAccountContext(request), postUri);
  response.status(204).end();
}

export async function listLikers(request: Request, response: Response): Promise<void> {
  const { postUri } = postParamsSchema.parse(request.params);
  const { cursor } = pageQuerySchema.parse(request.query);
  response.json(await activityService.listLikers(getAccountContext(request), postUri, cursor));
}

export async function listReposters(request: Request, response: Response): Promise<void> {
  const { postUri } = postParamsSchema.parse(request.params);
  const { cursor } = pageQuerySchema.parse(request.query);
  response.json(await activityService.listReposters(getAccountContext(request), postUri, cursor));
}

export async function listQuotes(request: Request, response: Response): Promise<void> {
  const { postUri } = postParamsSchema.parse(request.params);
  const { cursor } = pageQuerySchema.parse(request.query);
  response.json(await activityService.listQuotes(getAccountContext(request), postUri, cursor));
}
