import { z } from 'zod';

import {
  atUriSchema,
  cursorSchema,
  didSchema,
  timestampSchema,
} from '../../shared/common.validation.js';
import { actorSchema } from '../actor/actor.validation.js';
import { postSchema } from '../post/post.validation.js';

const queryBooleanSchema = z.stringbool().meta({ override: { type: 'boolean' } });

export const feedParamsSchema = z.object({
  feedKey: z
    .union([z.literal('following'), atUriSchema])
    .describe('`following`, or the URI of a feed generator or list'),
});

export const feedQuerySchema = z.object({
  cursor: cursorSchema.optional().describe('An olderCursor, newerCursor or retryCursor'),
  postUri: atUriSchema.optional().describe('With sortedAt: the position to open Following at'),
  reposterDid: didSchema.optional(),
  sortedAt: timestampSchema.optional(),
  includeReplies: queryBooleanSchema.default(true),
  recount: queryBooleanSchema
    .default(false)
    .describe('With a newerCursor: count newerItemCount again from the top'),
});

export const feedItemSchema = z
  .object({
    itemKey: z.string().describe('The post URI, followed by `|` and the DID of a reposter'),
    sortedAt: timestampSchema,
    post: postSchema,
    repostedBy: actorSchema.optional(),
    parentPost: postSchema.optional(),
    isPinned: z.boolean().optional(),
  })
  .meta({ id: 'FeedItem' });

export const feedPageSchema = z
  .object({
    items: z.array(feedItemSchema).describe('Newest first'),
    olderCursor: z.string().nullable().describe('Null at the end of the feed'),
    newerCursor: z.string().nullable().describe('Following only; also set at the top'),
    newerItemCount: z.number().describe('Items above this page, after filtering'),
    isTop: z.boolean(),
    retryCursor: z
      .string()
      .optional()
      .describe('The scan has not reached its target: request this cursor and discard this page'),
    anchorItemKey: z
      .string()
      .optional()
      .describe('The item at the requested position, or the nearest strictly older item'),
    isHistoryTruncated: z
      .boolean()
      .optional()
      .describe("The network's history ends above the target; items below this page are lost"),
  })
  .meta({ id: 'FeedPage' });

export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type FeedItem = z.infer<typeof feedItemSchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;
