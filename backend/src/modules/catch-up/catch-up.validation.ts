import { z } from 'zod';

import { buildPageSchema, didSchema, timestampSchema } from '../../shared/common.validation.js';
import { actorSchema } from '../actor/actor.validation.js';
import { feedItemSchema } from '../feed/feed.validation.js';
import { positionSchema } from '../position/position.validation.js';
import { linkEmbedSchema } from '../post/media-embed.validation.js';

export const catchUpParamsSchema = z.object({ catchUpId: z.uuid() });

export const catchUpInputSchema = z
  .object({
    position: positionSchema
      .pick({ postUri: true, reposterDid: true, sortedAt: true })
      .optional()
      .describe('The backlog is the items above it. If omitted, it is the last 24 hours'),
    includeReplies: z.boolean(),
  })
  .meta({ id: 'CatchUpInput' });

const sectionSchema = z.enum(['mostLiked', 'rarePosters', 'media']).meta({ id: 'CatchUpSection' });

export const catchUpItemsQuerySchema = z.object({
  section: sectionSchema.optional(),
  actorDid: didSchema.optional().describe('Only the items that this account posted or reposted'),
  linkUri: z.url().optional().describe('Only the items that share this link'),
  cursor: z
    .string()
    .regex(/^\d{1,6}$/)
    .optional(),
});

const activitySchema = z
  .object({
    bucketMinutes: z.number(),
    buckets: z
      .array(z.object({ startedAt: timestampSchema, postCount: z.number() }))
      .describe('Oldest first'),
  })
  .meta({ id: 'CatchUpActivity' });

const personSchema = z
  .object({ actor: actorSchema, postCount: z.number() })
  .meta({ id: 'CatchUpPerson' });

const sharedLinkSchema = z
  .object({
    link: linkEmbedSchema,
    sharerCount: z.number(),
    sharers: z.array(actorSchema).describe('The latest few'),
  })
  .meta({ id: 'CatchUpLink' });

const digestSchema = z
  .object({
    postCount: z.number().describe('Posts and reposts'),
    since: timestampSchema,
    isTruncated: z.boolean().describe('The scan limit or the end of history precedes the position'),
    activity: activitySchema,
    people: z.array(personSchema).describe('Most posts first'),
    links: z.array(sharedLinkSchema).describe('Most sharers first'),
  })
  .meta({ id: 'CatchUpDigest' });

export const catchUpSchema = z
  .object({
    id: z.string(),
    scannedPostCount: z.number(),
    progress: z.number().describe("The scanned fraction of the backlog's time span, from 0 to 1"),
    digest: digestSchema.optional().describe('Present once the scan is complete'),
  })
  .meta({ id: 'CatchUp' });

export const catchUpItemPageSchema = buildPageSchema(feedItemSchema).meta({
  id: 'CatchUpItemPage',
});

export type CatchUpInput = z.infer<typeof catchUpInputSchema>;
export type CatchUpItemsQuery = z.infer<typeof catchUpItemsQuerySchema>;
export type CatchUpSection = z.infer<typeof sectionSchema>;
export type CatchUpActivity = z.infer<typeof activitySchema>;
export type CatchUpPerson = z.infer<typeof personSchema>;
export type CatchUpLink = z.infer<typeof sharedLinkSchema>;
export type CatchUpDigest = z.infer<typeof digestSchema>;
export type CatchUp = z.infer<typeof catchUpSchema>;
