import type { Request, Response } from 'express';

import { pageQuerySchema } from '../../../shared/common.validation.js';
import { getAccountContext } from '../../../shared/request-context.js';
import { conversationParamsSchema } from '../chat.validation.js';
import * as messageService from '../message/message.service.js';
import * as conversationService from './conversation.service.js';
import { conversationQuerySchema, directChatRequestSchema } from './conversation.validation.js';

export async function listConversations(request: Request, response: Response): Promise<void> {
  const query = conversationQuerySchema.parse(request.query);
  response.json(await conversationService.listConversations(getAccountContext(request), query));
}

export async function openDirectChat(request: Request, response: Response): Promise<void> {
  const { did } = directChatRequestSchema.parse(request.body);
  response.json(await conversationService.openDirectChat(getAccountContext(request), did));
}

export async function listMessages(request: Request, response: Response): Promise<void> {
  const { convoId } = conversationParamsSchema.parse(request.params);
  const { cursor } = pageQuerySchema.parse(request.query);
  response.json(await messageService.listMessages(getAccountContext(request), convoId, cursor));
}

export async function getConversation(request: Request, response: Response): Promise<void> {
  const { convoId } = conversationParamsSchema.parse(request.params);
  response.json(await conversationService.getConversation(getAccountContext(request), convoId));
}

export async function markRead(request: Request, response: Response): Promise<void> {
  const { convoId } = conversationParamsSchema.parse(request.params);
  response.json(await conversationService.markRead(getAccountContext(request), convoId));
}

export async function muteConversation(request: Request, response: Response): Promise<void> {
  const { convoId } = conversationParamsSchema.parse(request.params);
  response.json(await conversationService.muteConversation(getAccountContext(request), convoId));
}

export async function unmuteConversation(request: Request, response: Response): Promise<void> {
  const { convoId } = conversationParamsSchema.parse(request.params);
  response.json(await conversationService.unmuteConversation(getAccountContext(request), convoId));
}

export async function acceptRequest(request: Request, response: Response): Promise<void> {
  const { convoId } = conversationParamsSchema.parse(request.params);
  response.json(await conversationService.acceptRequest(getAccountContext(request), convoId));
}

export async function leaveConversation(request: Request, response: Response): Promise<void> {
  const { convoId } = conversationParamsSchema.parse(request.params);
  await conversationService.leaveConversation(getAccountContext(request), convoId);
  response.status(204).end();
}
