import type { Request, Response } from 'express';

import { getAccountContext } from '../../shared/request-context.js';
import * as contentFilterService from './content-filter.service.js';
import {
  contentFilterChangeSchema,
  mutedWordQuerySchema,
  mutedWordSchema,
  reportSchema,
} from './moderation.validation.js';
import * as mutedWordService from './muted-word.service.js';
import * as reportService from './report.service.js';

export async function listMutedWords(request: Request, response: Response): Promise<void> {
  response.json(await mutedWordService.listMutedWords(getAccountContext(request)));
}

export async function addMutedWord(request: Request, response: Response): Promise<void> {
  const word = mutedWordSchema.parse(request.body);
  response.json(await mutedWordService.addMutedWord(getAccountContext(request), word));
}

export async function removeMutedWord(request: Request, response: Response): Promise<void> {
  const { value } = mutedWordQuerySchema.parse(request.query);
  response.json(await mutedWordService.removeMutedWord(getAccountContext(request), value));
}

export async function getContentFilters(request: Request, response: Response): Promise<void> {
  response.json(await contentFilterService.readContentFilters(getAccountContext(request)));
}

export async function changeContentFilter(request: Request, response: Response): Promise<void> {
  const change = contentFilterChangeSchema.parse(request.body);
  await contentFilterService.changeContentFilter(getAccountContext(request), change);
  response.status(204).end();
}

export async function createReport(request: Request, response: Response): Promise<void> {
  await reportService.createReport(getAccountContext(request), reportSchema.parse(request.body));
  response.status(204).end();
}
