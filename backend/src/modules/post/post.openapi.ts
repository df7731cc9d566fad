import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { pageQuerySchema } from '../../shared/common.validation.js';
import { describeOperation } from '../../shared/openapi-operation.js';
import { actorPageSchema } from '../actor/actor.validation.js';
import {
  engagementParamsSchema,
  engagementQuerySchema,
  engagementSchema,
  postParamsSchema,
  postVersionSchema,
} from './post-request.validation.js';
import { postPageSchema, postSchema } from './post.validation.js';

export const postPaths: ZodOpenApiPathsObject = {
  '/posts/{postUri}': {
    get: describeOperation({
      operationId: 'getPost',
      summary: 'Read one post',
      params: postParamsSchema,
      response: postSchema,
    }),
    delete: describeOperation({
      operationId: 'deletePost',
      summary: 'Delete a post of the signed-in account',
      params: postParamsSchema,
    }),
  },
  '/posts/{postUri}/engagements/{engagementType}': {
    put: describeOperation({
      operationId: 'createEngagement',
      summary: 'Like or repost a post',
      params: engagementParamsSchema,
      body: postVersionSchema,
      response: engagementSchema,
    }),
    delete: describeOperation({
      operationId: 'deleteEngagement',
      summary: 'Undo a like or a repost',
      params: engagementParamsSchema,
      query: engagementQuerySchema,
    }),
  },
  '/posts/{postUri}/thread-mute': {
    put: describeOperation({
      operationId: 'muteThread',
      summary: 'Stop notifications from the thread whose root is postUri',
      params: postParamsSchema,
    }),
    delete: describeOperation({
      operationId: 'unmuteThread',
      summary: 'Resume notifications from the thread whose root is postUri',
      params: postParamsSchema,
    }),
  },
  '/posts/{postUri}/likes': {
    get: describeOperation({
      operationId: 'listLikers',
      summary: 'List the people who liked a post',
      params: postParamsSchema,
      query: pageQuerySchema,
      response: actorPageSchema,
    }),
  },
  '/posts/{postUri}/reposts': {
    get: describeOperation({
      operationId: 'listReposters',
      summary: 'List the people who reposted a post',
      params: postParamsSchema,
      query: pageQuerySchema,
      response: actorPageSchema,
    }),
  },
  '/posts/{postUri}/quotes': {
    get: describeOperation({
      operationId: 'listQuotes',
      summary: 'List the posts that quote a post',
      params: postParamsSchema,
      query: pageQuerySchema,
      response: postPageSchema,
    }),
  },
};
