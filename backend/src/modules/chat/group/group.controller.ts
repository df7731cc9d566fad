import type { Request, Response } from 'express';

import { pageQuerySchema } from '../../../shared/common.validation.js';
import { getAccountContext } from '../../../shared/request-context.js';
import { conversationParamsSchema } from '../chat.validation.js';
import * as groupService from './group.service.js';
import {
  groupNameSchema,
  memberParamsSchema,
  newGroupSchema,
  newMembersSchema,
} from './group.validation.js';

export async function createGroup(request: Request, response: Response): Promise<void> {
  const newGroup = newGroupSchema.parse(request.body);
  response.json(await groupService.createGroup(getAccountContext(request), newGroup));
}

export async function renameGroup(request: Request, response: Response): Promise<void> {
  const { convoId } = conversationParamsSchema.parse(request.params);
  const { name } = groupNameSchema.parse(request.body);
  response.json(await groupService.renameGroup(getAccountContext(request), convoId, name));
}

export async function listMembers(request: Request, response: Response): Promise<void> {
  const { convoId } = conversationParamsSchema.parse(request.params);
  const { cursor } = pageQuerySchema.parse(request.query);
  response.json(await groupService.listMembers(getAccountContext(request), convoId, cursor));
}

export async function addMembers(request: Request, response: Response): Promise<void> {
  const { convoId } = conversationParamsSchema.parse(request.params);
  const { memberDids } = newMembersSchema.parse(request.body);
  response.json(await groupService.addMembers(getAccountContext(request), convoId, memberDids));
}

export async function removeMember(request: Request, response: Response): Promise<void> {
  const { convoId, did } = memberParamsSchema.parse(request.params);
  response.json(await groupService.removeMember(getAccountContext(request), convoId, did));
}

export async function createInviteLink(request: Request, response: Response): Promise<void> {
  const { convoId } = conversationParamsSchema.parse(request.params);
  response.json(await groupService.createInviteLink(getAccountContext(request), convoId));
}

export async function disableInviteLink(request: Request, response: Response): Promise<void> {
  const { convoId } = conversationParamsSchema.parse(request.params);
  response.json(await groupService.disableInviteLink(getAccountContext(request), convoId));
}

export async function listJoinRequests(request: Request, response: Response): Promise<void> {
  const { convoId } = conversationParamsSchema.parse(request.params);
  const { cursor } = pageQuerySchema.parse(request.query);
  response.json(await groupService.listJoinRequests(getAccountContext(request), convoId, cursor));
}

export async function approveJoinRequest(request: Request, response: Response): Promise<void> {
  const { convoId, did } = memberParamsSchema.parse(request.params);
  response.json(await groupService.approveJoinRequest(getAccountContext(request), convoId, did));
}

export async function rejectJoinRequest(request: Request, response: Response): Promise<void> {
  const { convoId, did } = memberParamsSchema.parse(request.params);
  response.json(await groupService.rejectJoinRequest(getAccountContext(request), convoId, did));
}
