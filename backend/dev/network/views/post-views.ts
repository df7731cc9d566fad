import type { $Typed, AtUriString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { getRootUri } from '../state/post-content.js';
import type { PostRecord } from '../state/stored-record.js';
import { buildEmbedView } from './embed-views.js';
import { countEngagement } from './engagement.js';
import { canQuote, canReply, findThreadgate } from './gates.js';
import { listRecordLabels } from './label-views.js';
import { buildProfileViewBasic, findProfile, isActorVisible } from './profile-views.js';
import { buildActorViewerState, isBlocked } from './relationships.js';
import type { ViewContext } from './view-context.js';
import { findVisiblePost } from './visible-records.js';

const { blockedPost, notFoundPost, postView } = app.bsky.feed.defs;

type PostView = app.bsky.feed.defs.PostView;

function buildPostViewerState(
  { state, viewer }: ViewContext,
  post: PostRecord,
): PostView['viewer'] {
  if (!viewer) return undefined;
  return {
    like: state.records.findRelation('app.bsky.feed.like', viewer.did, post.uri)?.uri,
    repost: state.records.findRelation('app.bsky.feed.repost', viewer.did, post.uri)?.uri,
    bookmarked: viewer.bookmarksByUri.has(post.uri),
    threadMuted: viewer.mutedThreadUris.has(getRootUri(post)),
    replyDisabled: !canReply(state, post, viewer.did),
    embeddingDisabled: !canQuote(state, post, viewer.did),
    pinned: findProfile(state, viewer)?.value.pinnedPost?.uri === post.uri,
  };
}

export function buildThreadgateView(
  { state }: ViewContext,
  root: PostRecord,
): PostView['threadgate'] {
  const threadgate = findThreadgate(state, root);
  return threadgate && { uri: threadgate.uri, cid: threadgate.cid, record: threadgate.value };
}

export function buildPostView(context: ViewContext, post: PostRecord): PostView {
  return {
    uri: post.uri,
    cid: post.cid,
    author: buildProfileViewBasic(context, post.did),
    record: post.value,
    embed: buildEmbedView(context, post),
    ...countEngagement(context.state, post.uri),
    indexedAt: post.indexedAt,
    editedAt: post.editedAt,
    viewer: buildPostViewerState(context, post),
    labels: listRecordLabels(context, post),
    threadgate: buildThreadgateView(context, post),
  };
}

/** Omits the posts of inactive and blocked authors. */
export function buildVisiblePostViews(context: ViewContext, posts: PostRecord[]): PostView[] {
  return posts
    .filter(({ did }) => isActorVisible(context, did))
    .map((post) => buildPostView(context, post));
}

export function buildNotFoundPost(uri: AtUriString): $Typed<app.bsky.feed.defs.NotFoundPost> {
  return notFoundPost.build({ uri, notFound: true });
}

export function buildBlockedPost(
  context: ViewContext,
  { uri, did }: PostRecord,
): $Typed<app.bsky.feed.defs.BlockedPost> {
  return blockedPost.build({
    uri,
    blocked: true,
    author: { did, viewer: buildActorViewerState(context, did) },
  });
}

export function buildPostViewOrPlaceholder(
  context: ViewContext,
  uri: AtUriString,
): app.bsky.feed.defs.ReplyRef['parent'] {
  const post = findVisiblePost(context.state, uri);
  if (!post) return buildNotFoundPost(uri);
  if (isBlocked(context, post.did)) return buildBlockedPost(context, post);
  return postView.build(buildPostView(context, post));
}
