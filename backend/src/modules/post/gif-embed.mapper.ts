import type { LinkEmbed, VideoEmbed } from './media-embed.validation.js';

/** Tenor encodes the file format in the suffix of the media id. */
const TENOR_GIF_FORMAT = 'AAAAC';
const TENOR_MP4_FORMAT = 'AAAP1';
const ALT_PREFIX_PATTERN = /^(Alt|ALT): /;

function findMp4Url({ hostname, pathname, searchParams }: URL): string | undefined {
  if (hostname === 'media.tenor.com' && pathname.includes(`${TENOR_GIF_FORMAT}/`)) {
    const mp4Path = pathname
      .replace(`${TENOR_GIF_FORMAT}/`, `${TENOR_MP4_FORMAT}/`)
      .replace(/\.gif$/, '.mp4');
    return `https://${hostname}${mp4Path}`;
  }

  const mp4Slug = searchParams.get('mp4');
  if (hostname === 'static.klipy.com' && pathname.startsWith('/ii/') && mp4Slug) {
    return new URL(`${encodeURIComponent(mp4Slug)}.mp4`, `https://${hostname}${pathname}`).href;
  }
  return undefined;
}

/** Returns the video form of a link to a GIF service, or undefined for any other link. */
export function mapGifEmbed(link: LinkEmbed): VideoEmbed | undefined {
  const url = new URL(link.uri);
  const videoUrl = findMp4Url(url);
  if (!videoUrl) return undefined;

  const aspectRatio = Number(url.searchParams.get('ww')) / Number(url.searchParams.get('hh'));
  return {
    type: 'video',
    videoUrl,
    thumbnailUrl: link.thumbnailUrl,
    isGif: true,
    alt: link.description.replace(ALT_PREFIX_PATTERN, '') || link.title,
    aspectRatio: Number.isFinite(aspectRatio) && aspectRatio > 0 ? aspectRatio : undefined,
  };
}
