import type { Request, Response } from 'express';

import { getAccountContext } from '../../shared/request-context.js';
import * as notificationService from './notification.service.js';
import { notificationQuerySchema, seenRequestSchema } from './notification.validation.js';

export async function listNotifications(request: Request, response: Response): Promise<void> {
  const query = notificationQuerySchema.parse(request.query);
  response.json(await notificationService.listNotifications(getAccountContext(request), query));
}

export async function getUnreadCount(request: Request, response: Response): Promise<void> {
  response.json(await notificationService.getUnreadCount(getAccountContext(request)));
}

export async function markSeen(request: Request, response: Response): Promise<void> {
  const { seenAt } = seenRequestSchema.parse(request.body);
  await notificationService.markSeen(getAccountContext(request), seenAt);
  response.status(204).end();
}
