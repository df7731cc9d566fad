import type { Request, Response } from 'express';

import { getAccountContext } from '../../../shared/request-context.js';
import * as inviteService from './invite.service.js';
import { inviteParamsSchema } from './invite.validation.js';

export async function getInvite(request: Request, response: Response): Promise<void> {
  const { code } = inviteParamsSchema.parse(request.params);
  response.json(await inviteService.getInvite(getAccountContext(request), code));
}

export async function joinGroup(request: Request, response: Response): Promise<void> {
  const { code } = inviteParamsSchema.parse(request.params);
  response.json(await inviteService.joinGroup(getAccountContext(request), code));
}

export async function withdrawJoinRequest(request: Request, response: Response): Promise<void> {
  const { code } = inviteParamsSchema.parse(request.params);
  response.json(await inviteService.withdrawJoinRequest(getAccountContext(request), code));
}
