import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { pageQuerySchema } from '../../shared/common.validation.js';
import { describeOperation } from '../../shared/openapi-operation.js';
import { actorPageSchema } from '../actor/actor.validation.js';
import {
  connectionParamsSchema,
  profileFeedPageSchema,
  profileFeedParamsSchema,
  profileParamsSchema,
  profileSchema,
  profileUpdateSchema,
} from './profile.validation.js';

export const profilePaths: ZodOpenApiPathsObject = {
  '/profile': {
    patch: describeOperation({
      operationId: 'updateProfile',
      summary: "Edit the signed-in account's profile",
      body: profileUpdateSchema,
    }),
  },
  '/profiles/{actor}': {
    get: describeOperation({
      operationId: 'getProfile',
      summary: 'Read a profile by handle or DID',
      params: profileParamsSchema,
      response: profileSchema,
    }),
  },
  '/profiles/{did}/feeds/{tab}': {
    get: describeOperation({
      operationId: 'getProfileFeed',
      summary: "Read a page of an account's posts, replies, media or likes",
      params: profileFeedParamsSchema,
      query: pageQuerySchema,
      response: profileFeedPageSchema,
    }),
  },
  '/profiles/{did}/connections/{type}': {
    get: describeOperation({
      operationId: 'listConnections',
      summary: "List an account's followers, or the accounts that it follows",
      params: connectionParamsSchema,
      query: pageQuerySchema,
      response: actorPageSchema,
    }),
  },
};
