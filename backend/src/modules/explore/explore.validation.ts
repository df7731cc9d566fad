import { z } from 'zod';

import { buildPageSchema } from '../../shared/common.validation.js';
import { actorSchema } from '../actor/actor.validation.js';
import { feedSummarySchema } from '../saved-feed/saved-feed.validation.js';

const trendingHashtagSchema = z
  .object({
    tag: z.string().describe('Without the leading #'),
    topicName: z.string(),
    authors: z.array(actorSchema).describe('A sample of the accounts that used the hashtag'),
  })
  .meta({ id: 'TrendingHashtag' });

export const trendingHashtagsSchema = z
  .object({ items: z.array(trendingHashtagSchema).describe('Empty if the network has no trends') })
  .meta({ id: 'TrendingHashtags' });

export const feedSummaryPageSchema = buildPageSchema(feedSummarySchema).meta({
  id: 'FeedSummaryPage',
});

export type TrendingHashtags = z.infer<typeof trendingHashtagsSchema>;
export type FeedSummaryPage = z.infer<typeof feedSummaryPageSchema>;
