import type { MediaEmbed } from '@/api/generated/types.gen';

export function getThumbnailUrl(media: MediaEmbed): string | undefined {
  if (media.type === 'unknown') return undefined;
  return media.type === 'images' ? media.images[0]?.thumbnailUrl : media.thumbnailUrl;
}
