import { z } from 'zod';

import { buildPageSchema, timestampSchema } from '../../shared/common.validation.js';
import { actorSchema } from '../actor/actor.validation.js';
import { textSegmentSchema } from '../rich-text/rich-text.validation.js';
import { mediaEmbedSchema, unknownEmbedSchema } from './media-embed.validation.js';

const postModerationSchema = z
  .object({
    action: z.enum(['collapse', 'blurMedia']),
    reason: z.enum(['mutedWord', 'mutedAccount', 'hiddenPost', 'label']),
    labelName: z.string().optional().describe('Display name of the label, if reason is label'),
  })
  .meta({ id: 'PostModeration' });

const postContentSchema = z
  .object({
    uri: z.string(),
    cid: z.string(),
    author: actorSchema,
    text: z.string(),
    segments: z.array(textSegmentSchema),
    langs: z.array(z.string()),
    createdAt: timestampSchema,
    embed: z.object({ media: mediaEmbedSchema.optional() }),
    moderation: postModerationSchema.optional(),
  })
  .meta({ id: 'PostContent', description: 'The part of a post that a quote shows' });

const quoteEmbedSchema = z
  .object({ type: z.literal('quote'), post: postContentSchema })
  .meta({ id: 'QuoteEmbed' });

const unavailableEmbedSchema = z
  .object({
    type: z.literal('unavailable'),
    reason: z.enum(['deleted', 'blocked', 'detached', 'moderated']),
  })
  .meta({ id: 'UnavailableEmbed' });

const collectionEmbedSchema = z
  .object({
    type: z.literal('collection'),
    kind: z.enum(['feed', 'list', 'starterPack']),
    uri: z.string(),
    name: z.string(),
    description: z.string(),
    avatarUrl: z.string().optional(),
    creator: actorSchema,
  })
  .meta({ id: 'CollectionEmbed' });

export const recordEmbedSchema = z
  .union([quoteEmbedSchema, unavailableEmbedSchema, collectionEmbedSchema, unknownEmbedSchema])
  .meta({ id: 'RecordEmbed' });

export const postSchema = z
  .object({
    ...postContentSchema.shape,
    embedType: z.enum(['images', 'video', 'external', 'record', 'recordWithMedia', 'none']),
    embed: z.object({ media: mediaEmbedSchema.optional(), record: recordEmbedSchema.optional() }),
    replyParentUri: z.string().optional(),
    replyRootUri: z.string().optional(),
    likeCount: z.number(),
    repostCount: z.number(),
    replyCount: z.number(),
    quoteCount: z.number(),
    viewerLike: z.string().optional().describe("URI of the viewer's like record"),
    viewerRepost: z.string().optional().describe("URI of the viewer's repost record"),
    isSaved: z.boolean(),
    isEdited: z.boolean(),
    isThreadMuted: z.boolean(),
    isReplyDisabled: z.boolean(),
    isQuoteDisabled: z.boolean(),
    labels: z.array(z.string()),
    fetchedAt: timestampSchema.describe('When the counts and the viewer state were read'),
  })
  .meta({ id: 'Post' });

export const postPageSchema = buildPageSchema(postSchema).meta({ id: 'PostPage' });

export type PostModeration = z.infer<typeof postModerationSchema>;
export type PostContent = z.infer<typeof postContentSchema>;
export type RecordEmbed = z.infer<typeof recordEmbedSchema>;
export type Post = z.infer<typeof postSchema>;
export type PostPage = z.infer<typeof postPageSchema>;
