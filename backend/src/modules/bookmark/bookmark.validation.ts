import { z } from 'zod';

import { buildPageSchema } from '../../shared/common.validation.js';
import { postSchema } from '../post/post.validation.js';

const bookmarkSchema = z
  .object({
    postUri: z.string(),
    post: postSchema.optional(),
    isDeleted: z.boolean().describe('Without post: true if it is deleted, false if it is hidden'),
  })
  .meta({ id: 'Bookmark' });

export const bookmarkPageSchema = buildPageSchema(bookmarkSchema).meta({ id: 'BookmarkPage' });

export type Bookmark = z.infer<typeof bookmarkSchema>;
export type BookmarkPage = z.infer<typeof bookmarkPageSchema>;
