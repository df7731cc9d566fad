import { z } from 'zod';

import { handleOrDidSchema, pageQuerySchema } from '../../shared/common.validation.js';

const MAX_QUERY_LENGTH = 500;

export const suggestionQuerySchema = z.object({
  q: z.string().max(MAX_QUERY_LENGTH).describe('As typed or pasted'),
});

export const actorSearchQuerySchema = suggestionQuerySchema.extend(pageQuerySchema.shape);

export const postSearchQuerySchema = actorSearchQuerySchema.extend({
  sort: z.enum(['top', 'latest']).default('top'),
  author: handleOrDidSchema.optional(),
});

const hashtagSuggestionSchema = z
  .object({
    tag: z.string().describe('Without the leading #'),
    topicName: z.string().optional().describe('Set if the hashtag is trending'),
  })
  .meta({ id: 'HashtagSuggestion' });

export const hashtagSuggestionsSchema = z
  .object({ items: z.array(hashtagSuggestionSchema) })
  .meta({ id: 'HashtagSuggestions' });

export type ActorSearchQuery = z.infer<typeof actorSearchQuerySchema>;
export type PostSearchQuery = z.infer<typeof postSearchQuerySchema>;
export type HashtagSuggestion = z.infer<typeof hashtagSuggestionSchema>;
export type HashtagSuggestions = z.infer<typeof hashtagSuggestionsSchema>;
