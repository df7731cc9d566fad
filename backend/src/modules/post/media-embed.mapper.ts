import { app } from '@bsky/sdk/lexicons';

import { isHttpUrl } from '../rich-text/http-url.js';
import type { EmbedView } from './embed-view.js';
import { mapGifEmbed } from './gif-embed.mapper.js';
import type { LinkEmbed, MediaEmbed, PostImage, VideoEmbed } from './media-embed.validation.js';

const { external, gallery, images, video } = app.bsky.embed;

type ImageView = app.bsky.embed.images.ViewImage | app.bsky.embed.gallery.ViewImage;

function mapAspectRatio(size: app.bsky.embed.defs.AspectRatio | undefined): number | undefined {
  return size && size.width / size.height;
}

function mapImage(view: ImageView): PostImage {
  return {
    thumbnailUrl: 'thumb' in view ? view.thumb : view.thumbnail,
    fullsizeUrl: view.fullsize,
    alt: view.alt,
    aspectRatio: mapAspectRatio(view.aspectRatio),
  };
}

function mapImages(views: ImageView[]): MediaEmbed {
  return views.length > 0 ? { type: 'images', images: views.map(mapImage) } : { type: 'unknown' };
}

function mapVideo(view: app.bsky.embed.video.View): VideoEmbed {
  return {
    type: 'video',
    videoUrl: view.playlist,
    thumbnailUrl: view.thumbnail,
    isGif: view.presentation === 'gif',
    alt: view.alt ?? '',
    aspectRatio: mapAspectRatio(view.aspectRatio),
  };
}

function mapExternal(view: app.bsky.embed.external.ViewExternal): MediaEmbed {
  if (!isHttpUrl(view.uri)) return { type: 'unknown' };

  const { uri, title, description, thumb } = view;
  const link: LinkEmbed = { type: 'link', uri, title, description, thumbnailUrl: thumb };
  return mapGifEmbed(link) ?? link;
}

export function mapMediaEmbed(view: EmbedView): MediaEmbed {
  if (images.view.isTypeOf(view)) return mapImages(view.images);
  if (video.view.isTypeOf(view)) return mapVideo(view);
  if (external.view.isTypeOf(view)) return mapExternal(view.external);
  if (gallery.view.isTypeOf(view)) {
    return mapImages(view.items.filter((item) => gallery.viewImage.isTypeOf(item)));
  }
  return { type: 'unknown' };
}
