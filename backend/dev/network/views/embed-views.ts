import type { AtUriString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { isRecordOf, type PostRecord } from '../state/stored-record.js';
import {
  buildCardFields,
  buildGeneratorView,
  buildListView,
  buildStarterPackView,
} from './card-views.js';
import { countEngagement } from './engagement.js';
import { canQuote, isQuoteDetached } from './gates.js';
import { listRecordLabels } from './label-views.js';
import { buildMediaView } from './media-views.js';
import { buildProfileViewBasic } from './profile-views.js';
import { buildActorViewerState, hasBlockBetween, isBlocked } from './relationships.js';
import type { ViewContext } from './view-context.js';

const { record: recordEmbed, recordWithMedia } = app.bsky.embed;

/** A quote within a quote has no embeds. */
const MAX_EMBED_DEPTH = 1;

type EmbedView = app.bsky.feed.defs.PostView['embed'];
type EmbeddedRecordView = app.bsky.embed.record.View['record'];

function buildQuotedPostView(
  context: ViewContext,
  quotedPost: PostRecord,
  quotingPost: PostRecord | undefined,
  depth: number,
): EmbeddedRecordView {
  const { state } = context;
  const { uri, cid, did, value, indexedAt, editedAt } = quotedPost;
  if (isBlocked(context, did) || hasBlockBetween(state, did, quotingPost?.did)) {
    const author = { did, viewer: buildActorViewerState(context, did) };
    return recordEmbed.viewBlocked.build({ uri, blocked: true, author });
  }
  if (
    quotingPost &&
    (isQuoteDetached(state, quotedPost, quotingPost) ||
      !canQuote(state, quotedPost, quotingPost.did))
  ) {
    return recordEmbed.viewDetached.build({ uri, detached: true });
  }

  const embed =
    depth < MAX_EMBED_DEPTH ? buildEmbedView(context, quotedPost, depth + 1) : undefined;
  return recordEmbed.viewRecord.build({
    uri,
    cid,
    author: buildProfileViewBasic(context, did),
    value,
    embeds: embed && [embed],
    labels: listRecordLabels(context, quotedPost),
    ...countEngagement(state, uri),
    indexedAt,
    editedAt,
  });
}

/** `quotingPost` is omitted for a record in a chat message. */
export function buildEmbeddedRecordView(
  context: ViewContext,
  uri: AtUriString,
  quotingPost?: PostRecord,
  depth = 0,
): EmbeddedRecordView {
  const notFoundView = recordEmbed.viewNotFound.build({ uri, notFound: true });
  const record = context.state.records.get(uri);
  if (!record || !context.state.accounts.findActive(record.did)) return notFoundView;

  if (isRecordOf(record, 'app.bsky.feed.post'))
    return buildQuotedPostView(context, record, quotingPost, depth);
  if (isRecordOf(record, 'app.bsky.feed.generator')) return buildGeneratorView(context, record);
  if (isRecordOf(record, 'app.bsky.graph.list')) return buildListView(context, record);
  if (isRecordOf(record, 'app.bsky.graph.starterpack'))
    return buildStarterPackView(context, record);
  if (isRecordOf(record, 'app.bsky.labeler.service')) {
    return app.bsky.labeler.defs.labelerView.build(buildCardFields(context, record));
  }
  return notFoundView;
}

/** `depth` is the number of quotes that enclose `post`. */
export function buildEmbedView(context: ViewContext, post: PostRecord, depth = 0): EmbedView {
  const { embed } = post.value;
  if (!embed) return undefined;
  if (recordEmbed.$isTypeOf(embed)) {
    return recordEmbed.view.build({
      record: buildEmbeddedRecordView(context, embed.record.uri, post, depth),
    });
  }
  if (recordWithMedia.$isTypeOf(embed)) {
    return recordWithMedia.view.build({
      record: { record: buildEmbeddedRecordView(context, embed.record.record.uri, post, depth) },
      media: buildMediaView(context.state, embed.media),
    });
  }
  return buildMediaView(context.state, embed);
}
