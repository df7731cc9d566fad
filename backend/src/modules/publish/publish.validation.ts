import { isTidString } from '@atproto/lex';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { atUriSchema } from '../../shared/common.validation.js';
import { linkUrlSchema } from '../link-card/link-card.validation.js';
import { mediaBlobSchema, mediaSizeSchema } from '../media/media.validation.js';
import { textSegmentSchema } from '../rich-text/rich-text.validation.js';

const MAX_THREAD_POST_COUNT = 25;
const MAX_SEGMENT_COUNT = 300;
const MAX_IMAGE_COUNT = 4;
const MAX_ALT_GRAPHEMES = 2000;
const MAX_LANGUAGE_COUNT = 3;

const visualShape = {
  blob: mediaBlobSchema,
  alt: z
    .string()
    .refine(
      (alt) => countGraphemes(alt) <= MAX_ALT_GRAPHEMES,
      `Expected at most ${MAX_ALT_GRAPHEMES} graphemes`,
    ),
  aspectRatio: mediaSizeSchema.optional(),
};

const newPostMediaSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('images'),
      images: z.array(z.object(visualShape)).min(1).max(MAX_IMAGE_COUNT),
    }),
    z.object({ type: z.literal('video'), isGif: z.boolean(), ...visualShape }),
    z.object({ type: z.literal('link'), uri: linkUrlSchema }),
  ])
  .meta({ id: 'NewPostMedia' });

const contentWarningSchema = z
  .enum(['sexual', 'nudity', 'porn', 'graphic-media'])
  .meta({ id: 'ContentWarning' });

const newPostSchema = z
  .object({
    recordKey: z.string().refine(isTidString, 'Expected a TID'),
    segments: z.array(textSegmentSchema).max(MAX_SEGMENT_COUNT),
    media: newPostMediaSchema.optional(),
    quoteUri: atUriSchema.optional(),
    contentWarnings: z
      .array(contentWarningSchema)
      .max(contentWarningSchema.options.length)
      .optional(),
  })
  .refine(
    ({ segments, media, quoteUri }) =>
      media ?? quoteUri ?? segments.some(({ text }) => text.trim()),
    'Expected text, media or a quoteUri',
  )
  .meta({ id: 'NewPost' });

export const replyRuleSchema = z
  .enum(['followers', 'following', 'mentioned', 'lists'])
  .meta({ id: 'ReplyRule', description: "lists stands for the lists in the account's defaults" });

export const interactionSettingsSchema = z
  .object({
    replyRules: z
      .array(replyRuleSchema)
      .max(replyRuleSchema.options.length)
      .optional()
      .describe('Absent allows anyone; empty allows nobody'),
    isQuoteDisabled: z.boolean(),
  })
  .meta({ id: 'InteractionSettings' });

export const publishRequestSchema = z
  .object({
    posts: z
      .array(newPostSchema)
      .min(1)
      .max(MAX_THREAD_POST_COUNT)
      .refine(
        (posts) => new Set(posts.map(({ recordKey }) => recordKey)).size === posts.length,
        'Expected a distinct recordKey for each post',
      )
      .describe("Each replies to the one before it. A retry repeats the first post's recordKey"),
    replyToUri: atUriSchema.optional(),
    langs: z.array(z.string().regex(/^[a-z]{2,3}$/)).max(MAX_LANGUAGE_COUNT),
    interactionSettings: interactionSettingsSchema.optional(),
  })
  .meta({ id: 'PublishRequest' });

export const publishResultSchema = z
  .object({
    uri: z.string().describe('The first post'),
    isDuplicate: z.boolean().describe('An earlier request used the recordKey; nothing was written'),
  })
  .meta({ id: 'PublishResult' });

export type NewPostMedia = z.infer<typeof newPostMediaSchema>;
export type NewPost = z.infer<typeof newPostSchema>;
export type ReplyRule = z.infer<typeof replyRuleSchema>;
export type InteractionSettings = z.infer<typeof interactionSettingsSchema>;
export type PublishRequest = z.infer<typeof publishRequestSchema>;
export type PublishResult = z.infer<typeof publishResultSchema>;
