import { getBlobCidString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { buildImageUrl, buildVideoUrls } from '../cdn/cdn-urls.js';
import type { NetworkState } from '../state/network-state.js';

const { external, gallery, images, video } = app.bsky.embed;

type Media = app.bsky.embed.recordWithMedia.Main['media'];
type MediaView = app.bsky.embed.recordWithMedia.View['media'];

function buildImagesView(state: NetworkState, media: app.bsky.embed.images.Main): MediaView {
  return images.view.build({
    images: media.images.map(({ image, alt, aspectRatio }) => ({
      thumb: buildImageUrl(state, 'feed_thumbnail', image),
      fullsize: buildImageUrl(state, 'feed_fullsize', image),
      alt,
      aspectRatio,
    })),
  });
}

function buildGalleryView(state: NetworkState, media: app.bsky.embed.gallery.Main): MediaView {
  const items = media.items.map((item) => {
    if (!gallery.image.isTypeOf(item)) return item;
    return gallery.viewImage.build({
      thumbnail: buildImageUrl(state, 'feed_thumbnail', item.image),
      fullsize: buildImageUrl(state, 'feed_fullsize', item.image),
      alt: item.alt,
      aspectRatio: item.aspectRatio,
    });
  });
  return gallery.view.build({ items });
}

function buildVideoView(state: NetworkState, media: app.bsky.embed.video.Main): MediaView {
  const { alt, aspectRatio, presentation } = media;
  const cid = getBlobCidString(media.video);
  return video.view.build({ cid, ...buildVideoUrls(state, cid), alt, aspectRatio, presentation });
}

function buildExternalView(state: NetworkState, media: app.bsky.embed.external.Main): MediaView {
  const { uri, title, description, thumb } = media.external;
  return external.view.build({
    external: {
      uri,
      title,
      description,
      thumb: thumb && buildImageUrl(state, 'feed_thumbnail', thumb),
    },
  });
}

/** An unknown type passes through, as the view of an embed that is newer than the client. */
export function buildMediaView(state: NetworkState, media: Media): MediaView {
  if (images.$isTypeOf(media)) return buildImagesView(state, media);
  if (gallery.$isTypeOf(media)) return buildGalleryView(state, media);
  if (video.$isTypeOf(media)) return buildVideoView(state, media);
  if (external.$isTypeOf(media)) return buildExternalView(state, media);
  return media;
}
