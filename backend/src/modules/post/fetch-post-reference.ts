import { isAtUriString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';
import type { com } from '@bsky/sdk/lexicons';

import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { fetchPostViews } from './fetch-posts.js';

interface PostReference {
  ref: com.atproto.repo.strongRef.Main;
  /** The first post of the thread, which is `ref` unless the post is a reply. */
  rootRef: com.atproto.repo.strongRef.Main;
  isReplyDisabled: boolean;
  isQuoteDisabled: boolean;
}

/** Reads what a record needs to reply to or quote `postUri`. Throws `POST_NOT_FOUND`. */
export async function fetchPostReference(
  account: AccountContext,
  postUri: string,
): Promise<PostReference> {
  const [view] = isAtUriString(postUri) ? await fetchPostViews(account, [postUri]) : [];
  if (!view) throw new HttpError(404, 'POST_NOT_FOUND', 'postUri names a deleted or blocked post');

  const ref = { uri: view.uri, cid: view.cid };
  const { reply } = view.record;
  return {
    ref,
    rootRef: app.bsky.feed.post.replyRef.matches(reply) ? reply.root : ref,
    isReplyDisabled: view.viewer?.replyDisabled ?? false,
    isQuoteDisabled: view.viewer?.embeddingDisabled ?? false,
  };
}
