import type { CollectionEmbed, LinkEmbed, UnavailableEmbed } from '@/api/generated/types.gen';
import { getSiteHost } from '@/navigation/getSiteHost';
import { parseWebUrl } from '@/navigation/parseLink';

const COLLECTION_NOUNS = { feed: 'Feed', list: 'List', starterPack: 'Starter pack' };

export const UNKNOWN_EMBED_TEXT = "Dogear can't show this attachment";

export const UNAVAILABLE_TEXTS: Record<UnavailableEmbed['reason'], string> = {
  deleted: 'The quoted post was deleted',
  blocked: "This can't be shown because of a block",
  detached: 'The quoted post was removed by its author',
  moderated: 'Hidden by your moderation settings',
};

/** "Feed by @ines.example.com". */
export function describeCollection({
  kind,
  creator,
}: Pick<CollectionEmbed, 'kind' | 'creator'>): string {
  return `${COLLECTION_NOUNS[kind]} by @${creator.handle}`;
}

export function getLinkHost({ uri }: LinkEmbed): string {
  const url = parseWebUrl(uri);
  return url ? getSiteHost(url) : uri;
}
