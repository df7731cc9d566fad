import { isAtUriString } from '@atproto/lex';
import type { AtUriString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';
import pMap from 'p-map';

import { callLeniently } from '../../network/lenient-call.js';
import type { AccountContext } from '../../shared/context.js';
import { splitIntoBatches } from '../../shared/split-into-batches.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import type { ViewMode } from '../moderation/post-decision.js';
import { mapPost } from './post.mapper.js';
import type { Post } from './post.validation.js';

/** The limit of `app.bsky.feed.getPosts`. */
const BATCH_SIZE = 25;
const BATCH_CONCURRENCY = 4;

export async function fetchPostViews(
  account: AccountContext,
  uris: AtUriString[],
): Promise<app.bsky.feed.defs.PostView[]> {
  const responses = await pMap(
    splitIntoBatches(uris, BATCH_SIZE),
    (batch) => callLeniently(account.client, app.bsky.feed.getPosts, { params: { uris: batch } }),
    { concurrency: BATCH_CONCURRENCY },
  );
  return responses.flatMap(({ posts }) => posts);
}

/**
 * Returns each post once, in the order of `uris`, which name their authors by DID. Deleted posts
 * and posts that must not show in `viewMode` are omitted.
 */
export async function fetchPosts(
  account: AccountContext,
  uris: readonly string[],
  viewMode: ViewMode = 'list',
): Promise<Post[]> {
  const uniqueUris = [...new Set(uris)].filter((uri) => isAtUriString(uri));
  const moderation = await loadModerationContext(account);
  const views = await fetchPostViews(account, uniqueUris);
  const postsByUri = new Map(views.map((view) => [view.uri, mapPost(view, moderation, viewMode)]));
  return uniqueUris.flatMap((uri) => postsByUri.get(uri) ?? []);
}
