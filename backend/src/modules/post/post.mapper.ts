import { app } from '@bsky/sdk/lexicons';

import type { ModerationContext } from '../moderation/moderation-context.js';
import type { ViewMode } from '../moderation/post-decision.js';
import { splitEmbedView } from './embed-view.js';
import { mapPostContent } from './post-content.mapper.js';
import { parsePostRecord } from './post-record.js';
import type { Post } from './post.validation.js';
import { mapRecordEmbed } from './record-embed.mapper.js';

type PostView = app.bsky.feed.defs.PostView;

const EMBED_TYPES = new Map<string | undefined, Post['embedType']>([
  [app.bsky.embed.images.$type, 'images'],
  [app.bsky.embed.gallery.$type, 'images'],
  [app.bsky.embed.video.$type, 'video'],
  [app.bsky.embed.external.$type, 'external'],
  [app.bsky.embed.record.$type, 'record'],
  [app.bsky.embed.recordWithMedia.$type, 'recordWithMedia'],
]);

/** The PDS serves the account's unindexed posts without their video or gallery view. */
export function isEmbedViewMissing(view: PostView): boolean {
  return view.record.embed !== undefined && !view.embed;
}

/** Returns undefined if the post must not show in `viewMode`, or if its record is malformed. */
export function mapPost(
  view: PostView,
  moderation: ModerationContext,
  viewMode: ViewMode = 'list',
): Post | undefined {
  const record = parsePostRecord(view.record);
  if (!record) return undefined;

  const { mediaView, recordView } = splitEmbedView(view.embed);
  const recordEmbed = recordView && mapRecordEmbed(recordView, moderation, viewMode);
  const quotedPost = recordEmbed?.type === 'quote' ? recordEmbed.post : undefined;
  const content = mapPostContent({ view, record, mediaView, quotedPost }, moderation, viewMode);
  if (!content) return undefined;

  const { viewer = {}, labels = [] } = view;
  return {
    embedType: EMBED_TYPES.get(record.embed?.$type) ?? 'none',
    replyParentUri: record.reply?.parent.uri,
    replyRootUri: record.reply?.root.uri,
    likeCount: view.likeCount ?? 0,
    repostCount: view.repostCount ?? 0,
    replyCount: view.replyCount ?? 0,
    quoteCount: view.quoteCount ?? 0,
    viewerLike: viewer.like,
    viewerRepost: viewer.repost,
    isSaved: viewer.bookmarked ?? false,
    isEdited: view.editedAt !== undefined,
    isThreadMuted: viewer.threadMuted ?? false,
    isReplyDisabled: viewer.replyDisabled ?? false,
    isQuoteDisabled: viewer.embeddingDisabled ?? false,
    labels: labels.map((label) => label.val),
    fetchedAt: new Date().toISOString(),
    ...content,
    embed: {
      media: isEmbedViewMissing(view) ? { type: 'unknown' } : content.embed.media,
      record: recordEmbed,
    },
  };
}
