import { z } from 'zod';

import { atUriSchema } from '../../shared/common.validation.js';
import { actorSchema } from '../actor/actor.validation.js';

const MAX_ORDERED_FEED_COUNT = 500;
const FEED_URI_PATTERN = /^at:\/\/[^/]+\/app\.bsky\.(feed\.generator|graph\.list)\/[^/]+$/;

export const feedUriSchema = atUriSchema.refine(
  (uri) => FEED_URI_PATTERN.test(uri),
  'Expected the URI of a feed generator or a list',
);

export const feedUriParamsSchema = z.object({ feedUri: feedUriSchema });

export const feedSummarySchema = z
  .object({
    uri: z.string(),
    kind: z.enum(['feed', 'list']),
    name: z.string(),
    description: z.string(),
    avatarUrl: z.string().optional(),
    creator: actorSchema,
    likeCount: z.number().optional().describe('Feed generators only'),
  })
  .meta({ id: 'FeedSummary' });

const savedFeedSchema = z
  .object({
    uri: z.string(),
    isPinned: z.boolean(),
    summary: feedSummarySchema.optional().describe('Omitted if the feed is deleted or moderated'),
  })
  .meta({ id: 'SavedFeed' });

export const savedFeedListSchema = z
  .object({ items: z.array(savedFeedSchema).describe('In display order, without Following') })
  .meta({ id: 'SavedFeedList' });

export const savedFeedInputSchema = z
  .object({ isPinned: z.boolean() })
  .meta({ id: 'SavedFeedInput' });

export const savedFeedOrderSchema = z
  .object({ feedUris: z.array(feedUriSchema).max(MAX_ORDERED_FEED_COUNT) })
  .meta({ id: 'SavedFeedOrder' });

export type FeedSummary = z.infer<typeof feedSummarySchema>;
export type SavedFeedList = z.infer<typeof savedFeedListSchema>;
