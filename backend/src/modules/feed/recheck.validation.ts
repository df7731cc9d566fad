import { z } from 'zod';

import { atUriSchema, didSchema } from '../../shared/common.validation.js';
import { actorSchema } from '../actor/actor.validation.js';
import { postSchema, recordEmbedSchema } from '../post/post.validation.js';

const MAX_ITEM_COUNT = 400;

const itemReferenceSchema = z.object({
  postUri: atUriSchema,
  reposterDid: didSchema.optional(),
  parentUri: atUriSchema.optional(),
});

export const recheckRequestSchema = z
  .object({ items: z.array(itemReferenceSchema).max(MAX_ITEM_COUNT) })
  .meta({ id: 'RecheckRequest' });

const recheckedPostSchema = z
  .object({
    author: actorSchema,
    moderation: postSchema.shape.moderation,
    record: recordEmbedSchema.optional(),
  })
  .meta({ id: 'RecheckedPost', description: 'The parts of a post that moderation can change' });

const recheckedItemSchema = z
  .object({
    itemKey: z.string(),
    post: recheckedPostSchema,
    repostedBy: actorSchema
      .optional()
      .describe('Absent for a hidden repost whose post belongs to Following by itself'),
    parentPost: recheckedPostSchema.optional(),
  })
  .meta({ id: 'RecheckedItem' });

export const recheckResultSchema = z
  .object({ items: z.array(recheckedItemSchema).describe('The items that still show') })
  .meta({ id: 'RecheckResult' });

export type ItemReference = z.infer<typeof itemReferenceSchema>;
export type RecheckedPost = z.infer<typeof recheckedPostSchema>;
export type RecheckedItem = z.infer<typeof recheckedItemSchema>;
