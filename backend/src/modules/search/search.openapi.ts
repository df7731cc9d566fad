import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import { actorPageSchema } from '../actor/actor.validation.js';
import { postPageSchema } from '../post/post.validation.js';
import {
  actorSearchQuerySchema,
  hashtagSuggestionsSchema,
  postSearchQuerySchema,
  suggestionQuerySchema,
} from './search.validation.js';

export const searchPaths: ZodOpenApiPathsObject = {
  '/search/posts': {
    get: describeOperation({
      operationId: 'searchPosts',
      summary: 'Search posts; a q of #tag is the feed of that hashtag',
      query: postSearchQuerySchema,
      response: postPageSchema,
    }),
  },
  '/search/actors': {
    get: describeOperation({
      operationId: 'searchActors',
      summary: 'Search accounts by name, handle or DID',
      query: actorSearchQuerySchema,
      response: actorPageSchema,
    }),
  },
  '/suggestions/actors': {
    get: describeOperation({
      operationId: 'getActorSuggestions',
      summary: 'Complete the start of a handle or name',
      query: suggestionQuerySchema,
      response: actorPageSchema,
    }),
  },
  '/suggestions/hashtags': {
    get: describeOperation({
      operationId: 'getHashtagSuggestions',
      summary: 'List the typed tag, matching trending tags and the tags in matching posts',
      query: suggestionQuerySchema,
      response: hashtagSuggestionsSchema,
    }),
  },
};
