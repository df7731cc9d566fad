import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { pageQuerySchema } from '../../../shared/common.validation.js';
import { describeOperation } from '../../../shared/openapi-operation.js';
import { conversationParamsSchema } from '../chat.validation.js';
import { chatItemPageSchema } from '../message/message.validation.js';
import {
  conversationPageSchema,
  conversationQuerySchema,
  conversationSchema,
  directChatRequestSchema,
} from './conversation.validation.js';

export const conversationOperation = {
  params: conversationParamsSchema,
  response: conversationSchema,
};

export const conversationPaths: ZodOpenApiPathsObject = {
  '/conversations': {
    get: describeOperation({
      operationId: 'listConversations',
      summary: 'List chats or chat requests, most recently active first',
      query: conversationQuerySchema,
      response: conversationPageSchema,
    }),
    post: describeOperation({
      operationId: 'openDirectChat',
      summary: 'Get the direct chat with a person, creating it if there is none',
      body: directChatRequestSchema,
      response: conversationSchema,
    }),
  },
  '/conversations/{convoId}': {
    get: describeOperation({
      ...conversationOperation,
      operationId: 'getConversation',
      summary: 'Read one chat',
    }),
    delete: describeOperation({
      operationId: 'leaveConversation',
      summary: 'Leave a chat or decline a request; a group is locked when its owner leaves',
      params: conversationParamsSchema,
    }),
  },
  '/conversations/{convoId}/messages': {
    get: describeOperation({
      operationId: 'listMessages',
      summary: 'List messages and notices, newest first',
      params: conversationParamsSchema,
      query: pageQuerySchema,
      response: chatItemPageSchema,
    }),
  },
  '/conversations/{convoId}/accept': {
    post: describeOperation({
      ...conversationOperation,
      operationId: 'acceptChatRequest',
      summary: 'Accept a chat request',
    }),
  },
  '/conversations/{convoId}/read': {
    post: describeOperation({
      ...conversationOperation,
      operationId: 'markConversationRead',
      summary: 'Mark every message as read',
    }),
  },
  '/conversations/{convoId}/mute': {
    put: describeOperation({
      ...conversationOperation,
      operationId: 'muteConversation',
      summary: 'Mute a chat',
    }),
    delete: describeOperation({
      ...conversationOperation,
      operationId: 'unmuteConversation',
      summary: 'Unmute a chat',
    }),
  },
};
