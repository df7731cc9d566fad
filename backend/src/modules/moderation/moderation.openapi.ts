import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import {
  contentFilterChangeSchema,
  contentFiltersSchema,
  mutedWordListSchema,
  mutedWordQuerySchema,
  mutedWordSchema,
  reportSchema,
} from './moderation.validation.js';

export const moderationPaths: ZodOpenApiPathsObject = {
  '/muted-words': {
    get: describeOperation({
      operationId: 'listMutedWords',
      summary: 'List the muted words',
      response: mutedWordListSchema,
    }),
    post: describeOperation({
      operationId: 'addMutedWord',
      summary: 'Mute a word, phrase or tag, or replace its options',
      body: mutedWordSchema,
      response: mutedWordListSchema,
    }),
    delete: describeOperation({
      operationId: 'removeMutedWord',
      summary: 'Unmute a word',
      query: mutedWordQuerySchema,
      response: mutedWordListSchema,
    }),
  },
  '/content-filters': {
    get: describeOperation({
      operationId: 'getContentFilters',
      summary: 'Read the adult content setting and the visibility of each label',
      response: contentFiltersSchema,
    }),
    patch: describeOperation({
      operationId: 'changeContentFilter',
      summary: 'Change the adult content setting or the visibility of a label',
      body: contentFilterChangeSchema,
    }),
  },
  '/reports': {
    post: describeOperation({
      operationId: 'createReport',
      summary: "Report a post, account, conversation or message to the network's moderators",
      body: reportSchema,
    }),
  },
};
