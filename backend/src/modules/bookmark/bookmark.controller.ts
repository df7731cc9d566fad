import type { Request, Response } from 'express';

import { pageQuerySchema } from '../../shared/common.validation.js';
import { getAccountContext } from '../../shared/request-context.js';
import { postParamsSchema, postVersionSchema } from '../post/post-request.validation.js';
import * as bookmarkService from './bookmark.service.js';

export async function listBookmarks(request: Request, response: Response): Promise<void> {
  const { cursor } = pageQuerySchema.parse(request.query);
  response.json(await bookmarkService.listBookmarks(getAccountContext(request), cursor));
}

export async function createBookmark(request: Request, response: Response): Promise<void> {
  const { postUri } = postParamsSchema.parse(request.params);
  const { cid } = postVersionSchema.parse(request.body);
  await bookmarkService.createBookmark(getAccountContext(request), postUri, cid);
  response.status(204).end();
}

export async function deleteBookmark(request: Request, response: Response): Promise<void> {
  const { postUri } = postParamsSchema.parse(request.params);
  await bookmarkService.deleteBookmark(getAccountContext(request), postUri);
  response.status(204).end();
}
