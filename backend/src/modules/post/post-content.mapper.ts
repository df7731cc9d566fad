import { app } from '@bsky/sdk/lexicons';
import type { com } from '@bsky/sdk/lexicons';

import { mapActor } from '../actor/actor.mapper.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import { decidePost } from '../moderation/post-decision.js';
import type { ViewMode } from '../moderation/post-decision.js';
import { mapSegments } from '../rich-text/rich-text.mapper.js';
import type { EmbedView } from './embed-view.js';
import { mapMediaEmbed } from './media-embed.mapper.js';
import type { MediaEmbed } from './media-embed.validation.js';
import { getPostTime } from './post-record.js';
import type { PostRecord } from './post-record.js';
import type { PostContent } from './post.validation.js';

interface PostContentSource {
  view: app.bsky.feed.defs.PostView | app.bsky.embed.record.ViewRecord;
  record: PostRecord;
  mediaView: EmbedView | undefined;
  quotedPost?: PostContent;
}

function getMediaTexts(media: MediaEmbed | undefined): string[] {
  if (media?.type === 'images') return media.images.map((image) => image.alt);
  if (media?.type === 'video') return [media.alt];
  if (media?.type === 'link') return [media.title, media.description];
  return [];
}

function getLinkCardLabels(view: EmbedView | undefined): com.atproto.label.defs.Label[] {
  if (!view || !app.bsky.embed.external.view.isTypeOf(view)) return [];
  return view.external.labels ?? [];
}

/** Maps and moderates what a post and a quote share. Returns undefined if it must not show. */
export function mapPostContent(
  { view, record, mediaView, quotedPost }: PostContentSource,
  moderation: ModerationContext,
  viewMode: ViewMode,
): PostContent | undefined {
  const segments = mapSegments(record.text, record.facets);
  const inlineTags = segments.flatMap((segment) => (segment.type === 'tag' ? segment.tag : []));
  const media = mediaView && mapMediaEmbed(mediaView);

  const subject = {
    uri: view.uri,
    author: view.author,
    labels: [...(view.labels ?? []), ...getLinkCardLabels(mediaView)],
    texts: [record.text, ...getMediaTexts(media)],
    tags: [...record.tags, ...inlineTags],
    quoteHasMutedWord: quotedPost?.moderation?.reason === 'mutedWord',
  };
  const decision = decidePost(subject, moderation, viewMode);
  if (decision === 'omit') return undefined;

  return {
    uri: view.uri,
    cid: view.cid,
    author: mapActor(view.author, moderation),
    text: record.text,
    segments,
    langs: record.langs,
    createdAt: getPostTime(record.createdAt, view.indexedAt),
    embed: { media },
    moderation: decision,
  };
}
