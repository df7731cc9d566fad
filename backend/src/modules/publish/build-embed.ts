import type { UriString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { findLinkCard } from '../link-card/link-card.service.js';
import { buildBlobRef } from '../media/media.mapper.js';
import type { MediaSize } from '../media/media.validation.js';
import { fetchPostReference } from '../post/fetch-post-reference.js';
import type { NewPost, NewPostMedia } from './publish.validation.js';

const { embed } = app.bsky;

type MediaEmbed = app.bsky.embed.recordWithMedia.Main['media'];

/** The lexicon requires both sides to be at least 1. */
function omitUnknownSize(size: MediaSize | undefined): MediaSize | undefined {
  return size && size.width > 0 && size.height > 0 ? size : undefined;
}

/** An unreachable page gets a plain card, because the text may no longer hold `uri`. */
async function buildLinkEmbed(account: AccountContext, uri: UriString): Promise<MediaEmbed> {
  const { title = '', description = '', thumbnail } = (await findLinkCard(account.app, uri)) ?? {};
  const upload =
    thumbnail &&
    (await account.client.uploadBlob(thumbnail.bytes, { encoding: thumbnail.mimeType }));
  return embed.external.$build({ external: { uri, title, description, thumb: upload?.body.blob } });
}

async function buildMediaEmbed(account: AccountContext, media: NewPostMedia): Promise<MediaEmbed> {
  if (media.type === 'link') return buildLinkEmbed(account, media.uri);
  if (media.type === 'video') {
    return embed.video.$build({
      video: buildBlobRef(media.blob),
      alt: media.alt || undefined,
      aspectRatio: omitUnknownSize(media.aspectRatio),
      presentation: media.isGif ? 'gif' : undefined,
    });
  }
  return embed.images.$build({
    images: media.images.map(({ blob, alt, aspectRatio }) => ({
      image: buildBlobRef(blob),
      alt,
      aspectRatio: omitUnknownSize(aspectRatio),
    })),
  });
}

export async function buildEmbed(
  account: AccountContext,
  post: NewPost,
): Promise<app.bsky.feed.post.Main['embed']> {
  const media = post.media && (await buildMediaEmbed(account, post.media));
  if (!post.quoteUri) return media;

  const { ref, isQuoteDisabled } = await fetchPostReference(account, post.quoteUri);
  if (isQuoteDisabled) throw new HttpError(403, 'QUOTE_DISABLED', 'quoteUri forbids quotes');
  const record = embed.record.$build({ record: ref });
  return media ? embed.recordWithMedia.$build({ record, media }) : record;
}
