import { app } from '@bsky/sdk/lexicons';
import { z } from 'zod';

import { isInCollection } from '../../shared/at-uri.js';
import { atUriSchema } from '../../shared/common.validation.js';
import { postSchema } from '../post/post.validation.js';

export const threadParamsSchema = z.object({
  postUri: atUriSchema
    .refine((uri) => isInCollection(uri, app.bsky.feed.post.$type), 'Expected the URI of a post')
    .describe('Its authority is a DID or a handle'),
});

const visibleEntrySchema = z
  .object({ type: z.literal('post'), uri: z.string(), post: postSchema })
  .meta({ id: 'VisibleThreadEntry' });

const unavailableEntrySchema = z
  .object({
    type: z.literal('unavailable'),
    uri: z.string(),
    reason: z.enum(['deleted', 'blocked', 'moderated', 'hiddenByAuthor']),
  })
  .meta({ id: 'UnavailableThreadEntry' });

const threadEntrySchema = z
  .union([visibleEntrySchema, unavailableEntrySchema])
  .meta({ id: 'ThreadEntry' });

const threadReplySchema = z
  .object({
    entry: threadEntrySchema,
    depth: z.number().describe('1 for a direct reply to the requested post'),
    hasMoreReplies: z.boolean().describe('Its replies are below the depth of this response'),
  })
  .meta({ id: 'ThreadReply' });

export const threadRepliesSchema = z
  .object({ replies: z.array(threadReplySchema).describe('Depth-first, in display order') })
  .meta({ id: 'ThreadReplies' });

export const threadSchema = z
  .object({
    parents: z.array(threadEntrySchema).describe('Oldest first'),
    hasMoreParents: z.boolean(),
    focused: threadEntrySchema,
    ...threadRepliesSchema.shape,
  })
  .meta({ id: 'Thread' });

export type ThreadEntry = z.infer<typeof threadEntrySchema>;
export type ThreadReply = z.infer<typeof threadReplySchema>;
export type ThreadReplies = z.infer<typeof threadRepliesSchema>;
export type Thread = z.infer<typeof threadSchema>;
