import { app } from '@bsky/sdk/lexicons';

import { mapActor } from '../actor/actor.mapper.js';
import { isBlocked } from '../moderation/actor-decision.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import type { ViewMode } from '../moderation/post-decision.js';
import { getPostTime } from '../post/post-record.js';
import { mapPost } from '../post/post.mapper.js';
import type { FeedItem } from './feed.validation.js';

const { postView, reasonPin, reasonRepost } = app.bsky.feed.defs;

export type FeedItemView = app.bsky.feed.defs.FeedViewPost;

export function buildItemKey(postUri: string, reposterDid: string | undefined): string {
  return reposterDid ? `${postUri}|${reposterDid}` : postUri;
}

export function findRepost({ reason }: FeedItemView): app.bsky.feed.defs.ReasonRepost | undefined {
  return reason && reasonRepost.isTypeOf(reason) ? reason : undefined;
}

/** Returns undefined if the item is not a reply, or if its parent is deleted or blocked. */
export function findParentView({ reply }: FeedItemView): app.bsky.feed.defs.PostView | undefined {
  return reply && postView.isTypeOf(reply.parent) ? reply.parent : undefined;
}

/** For a repost the result is an upper bound, because the view lacks the repost's `createdAt`. */
export function getSortTime(view: FeedItemView): string {
  const repost = findRepost(view);
  if (repost) return new Date(repost.indexedAt).toISOString();
  return getPostTime(view.post.record.createdAt, view.post.indexedAt);
}

/** Returns undefined if the item must not show in `viewMode`. */
export function mapFeedItem(
  view: FeedItemView,
  moderation: ModerationContext,
  viewMode: ViewMode = 'list',
): FeedItem | undefined {
  const reposter = findRepost(view)?.by;
  const post = mapPost(view.post, moderation, viewMode);
  if (!post || (reposter && isBlocked(reposter))) return undefined;

  const parentView = reposter ? undefined : findParentView(view);
  return {
    itemKey: buildItemKey(post.uri, reposter?.did),
    sortedAt: getSortTime(view),
    post,
    repostedBy: reposter && mapActor(reposter, moderation),
    parentPost: parentView && mapPost(parentView, moderation, viewMode),
    isPinned: view.reason?.$type === reasonPin.$type ? true : undefined,
  };
}
