import type { MediaEmbed, PostContent } from '@/api/generated/types.gen';

export function getThumbnailUrl(media: MediaEmbed): string | undefined {
  if (media.type === 'unknown') return undefined;
  return media.type === 'images' ? media.images[0]?.thumbnailUrl : media.thumbnailUrl;
}

/** Returns undefined for a moderated post, whose media must not show without its warning. */
export function getPostThumbnailUrl({ embed, moderation }: PostContent): string | undefined {
  return embed.media && !moderation ? getThumbnailUrl(embed.media) : undefined;
}
