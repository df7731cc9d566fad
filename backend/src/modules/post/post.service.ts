import type { AtUriString } from '@atproto/lex';
import { AtUri } from '@atproto/syntax';
import { app } from '@bsky/sdk/lexicons';

import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { fetchPosts } from './fetch-posts.js';
import type { Post } from './post.validation.js';

export async function readPost(account: AccountContext, postUri: AtUriString): Promise<Post> {
  const [post] = await fetchPosts(account, [postUri], 'direct');
  if (!post) throw new HttpError(404, 'POST_NOT_FOUND', 'postUri names a deleted or hidden post');
  return post;
}

export async function deletePost(account: AccountContext, postUri: AtUriString): Promise<void> {
  const { hostname, rkey } = new AtUri(postUri);
  if (hostname !== account.did) {
    throw new HttpError(403, 'FORBIDDEN', 'postUri names a post of another account');
  }
  await account.client.deleteRecord(app.bsky.feed.post.$type, rkey);
}

export async function muteThread(account: AccountContext, rootUri: AtUriString): Promise<void> {
  await account.client.call(app.bsky.graph.muteThread, { root: rootUri });
}

export async function unmuteThread(account: AccountContext, rootUri: AtUriString): Promise<void> {
  await account.client.call(app.bsky.graph.unmuteThread, { root: rootUri });
}
