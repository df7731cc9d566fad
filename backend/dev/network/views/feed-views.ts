import { app } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { getQuotedUri } from '../state/post-content.js';
import {
  getUriAuthority,
  isRecordOf,
  type PostRecord,
  type StoredRecord,
} from '../state/stored-record.js';
import { buildPostView, buildPostViewOrPlaceholder } from './post-views.js';
import { buildProfileViewBasic, isActorVisible } from './profile-views.js';
import { isBlocked, isBlockedOrMuted } from './relationships.js';
import type { ViewContext } from './view-context.js';
import { findVisiblePost } from './visible-records.js';

type FeedViewPost = app.bsky.feed.defs.FeedViewPost;

/** A feed item is a post record or a repost record. */
function findItemPost(state: NetworkState, item: StoredRecord): PostRecord | undefined {
  return findVisiblePost(
    state,
    isRecordOf(item, 'app.bsky.feed.repost') ? item.value.subject.uri : item.uri,
  );
}

function buildReplyRef(
  context: ViewContext,
  { value: { reply } }: PostRecord,
): FeedViewPost['reply'] {
  if (!reply) return undefined;
  const parent = findVisiblePost(context.state, reply.parent.uri);
  const grandparent = findVisiblePost(context.state, parent?.value.reply?.parent.uri);
  return {
    root: buildPostViewOrPlaceholder(context, reply.root.uri),
    parent: buildPostViewOrPlaceholder(context, reply.parent.uri),
    grandparentAuthor: grandparent && buildProfileViewBasic(context, grandparent.did),
  };
}

function buildRepostReason(context: ViewContext, item: StoredRecord): FeedViewPost['reason'] {
  if (!isRecordOf(item, 'app.bsky.feed.repost')) return undefined;
  const { did, uri, cid, indexedAt } = item;
  return app.bsky.feed.defs.reasonRepost.build({
    by: buildProfileViewBasic(context, did),
    uri,
    cid,
    indexedAt,
  });
}

/** Omits deleted posts and those of inactive and blocked accounts. */
export function buildFeed(context: ViewContext, items: StoredRecord[]): FeedViewPost[] {
  return items.flatMap((item) => {
    const post = findItemPost(context.state, item);
    if (!post || isBlocked(context, post.did) || !isActorVisible(context, item.did)) return [];
    return {
      post: buildPostView(context, post),
      reply: buildReplyRef(context, post),
      reason: buildRepostReason(context, item),
    };
  });
}

function isItemMuted(context: ViewContext, item: StoredRecord): boolean {
  const post = findItemPost(context.state, item);
  if (!post) return false;

  const muteScope = context.viewer?.mutesByDid.get(item.did);
  const isRepost = item.uri !== post.uri;
  if (isRepost && muteScope?.onlyReposts) return true;
  if (!isRepost && getQuotedUri(post) && muteScope?.onlyQuoteposts) return true;

  const { reply } = post.value;
  const ancestorDids = reply ? [reply.parent.uri, reply.root.uri].map(getUriAuthority) : [];
  return [item.did, post.did, ...ancestorDids].some((did) => isBlockedOrMuted(context, did));
}

/** Also omits what the viewer muted. Filtering follows paging, so a page can be short or empty. */
export function buildUnmutedFeed(context: ViewContext, items: StoredRecord[]): FeedViewPost[] {
  const unmutedItems = items.filter((item) => !isItemMuted(context, item));
  return buildFeed(context, unmutedItems);
}
