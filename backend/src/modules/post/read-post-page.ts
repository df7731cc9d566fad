import type { app } from '@bsky/sdk/lexicons';

import { readNonEmptyPage } from '../../network/paging.js';
import type { AccountContext } from '../../shared/context.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { mapPost } from './post.mapper.js';
import type { PostPage } from './post.validation.js';

/** Reads the first page from `startCursor` on that has posts left after moderation. */
export async function readPostPage(
  account: AccountContext,
  startCursor: string | undefined,
  fetchPage: (
    cursor?: string,
  ) => Promise<{ posts: app.bsky.feed.defs.PostView[]; cursor?: string }>,
): Promise<PostPage> {
  const moderation = await loadModerationContext(account);
  return readNonEmptyPage(startCursor, async (pageCursor) => {
    const { posts, cursor } = await fetchPage(pageCursor);
    return { items: posts.flatMap((view) => mapPost(view, moderation) ?? []), cursor };
  });
}
