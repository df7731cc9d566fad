import type { FeedSummary } from '@/api/generated/types.gen';

/** "Feed by @ines.example.com". */
export function describeCreator({ kind, creator }: FeedSummary): string {
  return `${kind === 'list' ? 'List' : 'Feed'} by @${creator.handle}`;
}
