import { z } from 'zod';

import { buildPageSchema, didSchema, handleOrDidSchema } from '../../shared/common.validation.js';
import { buildLimitedTextSchema } from '../../shared/limited-text.js';
import { actorSummarySchema } from '../actor/actor.validation.js';
import { feedItemSchema } from '../feed/feed.validation.js';
import { mediaBlobSchema } from '../media/media.validation.js';

const MAX_DISPLAY_NAME_GRAPHEMES = 64;
const MAX_DESCRIPTION_GRAPHEMES = 256;

export const profileParamsSchema = z.object({ actor: handleOrDidSchema });

export const profileFeedParamsSchema = z.object({
  did: didSchema,
  tab: z.enum(['posts', 'replies', 'media', 'likes']).meta({ id: 'ProfileTab' }),
});

export const connectionParamsSchema = z.object({
  did: didSchema,
  type: z.enum(['followers', 'following']).meta({ id: 'ConnectionType' }),
});

export const profileSchema = z
  .object({
    ...actorSummarySchema.shape,
    bannerUrl: z.string().optional(),
    pronouns: z.string().optional(),
    followerCount: z.number(),
    followingCount: z.number(),
    postCount: z.number(),
    labelNames: z.array(z.string()).describe('The labels that the viewer has not turned off'),
    canMessage: z.boolean().describe('Whether the account accepts a new chat from the viewer'),
  })
  .meta({ id: 'Profile' });

export const profileFeedPageSchema = buildPageSchema(feedItemSchema).meta({
  id: 'ProfileFeedPage',
});

export const profileUpdateSchema = z
  .object({
    displayName: buildLimitedTextSchema(MAX_DISPLAY_NAME_GRAPHEMES).optional(),
    description: buildLimitedTextSchema(MAX_DESCRIPTION_GRAPHEMES).optional(),
    avatar: mediaBlobSchema.nullish(),
    banner: mediaBlobSchema.nullish(),
  })
  .meta({ id: 'ProfileUpdate', description: 'An omitted field is kept; null removes an image' });

export type Profile = z.infer<typeof profileSchema>;
export type ProfileFeedParams = z.infer<typeof profileFeedParamsSchema>;
export type ProfileFeedPage = z.infer<typeof profileFeedPageSchema>;
export type ConnectionParams = z.infer<typeof connectionParamsSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
