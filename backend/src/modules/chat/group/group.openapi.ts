import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { pageQuerySchema } from '../../../shared/common.validation.js';
import { describeOperation } from '../../../shared/openapi-operation.js';
import { conversationParamsSchema } from '../chat.validation.js';
import { conversationOperation } from '../conversation/conversation.openapi.js';
import { conversationSchema } from '../conversation/conversation.validation.js';
import {
  groupNameSchema,
  joinRequestPageSchema,
  memberPageSchema,
  memberParamsSchema,
  newGroupSchema,
  newMembersSchema,
} from './group.validation.js';

const memberOperation = { params: memberParamsSchema, response: conversationSchema };

export const groupPaths: ZodOpenApiPathsObject = {
  '/groups': {
    post: describeOperation({
      operationId: 'createGroup',
      summary: 'Create a group chat',
      body: newGroupSchema,
      response: conversationSchema,
    }),
  },
  '/groups/{convoId}': {
    patch: describeOperation({
      ...conversationOperation,
      operationId: 'renameGroup',
      summary: 'Rename a group',
      body: groupNameSchema,
    }),
  },
  '/groups/{convoId}/members': {
    get: describeOperation({
      operationId: 'listGroupMembers',
      summary: 'List the members of a group',
      params: conversationParamsSchema,
      query: pageQuerySchema,
      response: memberPageSchema,
    }),
    post: describeOperation({
      ...conversationOperation,
      operationId: 'addGroupMembers',
      summary: 'Add members to a group',
      body: newMembersSchema,
    }),
  },
  '/groups/{convoId}/members/{did}': {
    delete: describeOperation({
      ...memberOperation,
      operationId: 'removeGroupMember',
      summary: 'Remove a member from a group',
    }),
  },
  '/groups/{convoId}/invite-link': {
    post: describeOperation({
      ...conversationOperation,
      operationId: 'createInviteLink',
      summary: 'Create a link with which anyone can join',
    }),
    delete: describeOperation({
      ...conversationOperation,
      operationId: 'disableInviteLink',
      summary: 'Disable the invite link',
    }),
  },
  '/groups/{convoId}/join-requests': {
    get: describeOperation({
      operationId: 'listJoinRequests',
      summary: "List the people who await the owner's approval",
      params: conversationParamsSchema,
      query: pageQuerySchema,
      response: joinRequestPageSchema,
    }),
  },
  '/groups/{convoId}/join-requests/{did}/approve': {
    post: describeOperation({
      ...memberOperation,
      operationId: 'approveJoinRequest',
      summary: 'Approve a request to join a group',
    }),
  },
  '/groups/{convoId}/join-requests/{did}/reject': {
    post: describeOperation({
      ...memberOperation,
      operationId: 'rejectJoinRequest',
      summary: 'Reject a request to join a group',
    }),
  },
};
