import type { Request, Response } from 'express';

import { getAccountContext, getAppContext } from '../../shared/request-context.js';
import * as pushService from './push.service.js';
import { pushRegistrationSchema } from './push.validation.js';

export function getPushStatus(request: Request, response: Response): void {
  response.json(pushService.getPushStatus(getAppContext(request)));
}

export async function saveRegistration(request: Request, response: Response): Promise<void> {
  const registration = pushRegistrationSchema.parse(request.body);
  await pushService.saveRegistration(getAccountContext(request), registration);
  response.status(204).end();
}

export async function deleteRegistration(request: Request, response: Response): Promise<void> {
  await pushService.deleteRegistration(getAccountContext(request));
  response.status(204).end();
}
