import { app } from '@bsky/sdk/lexicons';

import type { ModerationContext } from '../moderation/moderation-context.js';
import { mapPost } from '../post/post.mapper.js';
import type { Bookmark } from './bookmark.validation.js';

const { notFoundPost, postView } = app.bsky.feed.defs;

export function mapBookmark(
  { subject, item }: app.bsky.bookmark.defs.BookmarkView,
  moderation: ModerationContext,
): Bookmark {
  return {
    postUri: subject.uri,
    post: postView.isTypeOf(item) ? mapPost(item, moderation, 'direct') : undefined,
    isDeleted: notFoundPost.isTypeOf(item),
  };
}
