import type { Request, Response } from 'express';

import { pageQuerySchema } from '../../shared/common.validation.js';
import { getAccountContext } from '../../shared/request-context.js';
import * as relationshipService from './relationship.service.js';
import { relationshipParamsSchema, restrictionParamsSchema } from './relationship.validation.js';

export async function listRestrictedActors(request: Request, response: Response): Promise<void> {
  const { type } = restrictionParamsSchema.parse(request.params);
  const { cursor } = pageQuerySchema.parse(request.query);
  const account = getAccountContext(request);
  response.json(await relationshipService.listRestrictedActors(account, type, cursor));
}

export async function createRelationship(request: Request, response: Response): Promise<void> {
  const params = relationshipParamsSchema.parse(request.params);
  const account = getAccountContext(request);
  response.json(await relationshipService.setRelationship(account, params, true));
}

export async function deleteRelationship(request: Request, response: Response): Promise<void> {
  const params = relationshipParamsSchema.parse(request.params);
  const account = getAccountContext(request);
  response.json(await relationshipService.setRelationship(account, params, false));
}
