import type { NetworkState } from '../state/network-state.js';

interface EngagementCounts {
  likeCount: number;
  repostCount: number;
  replyCount: number;
  quoteCount: number;
}

export function countEngagement(
  { records, externalEngagementByUri }: NetworkState,
  uri: string,
): EngagementCounts {
  const { likeCount = 0, repostCount = 0 } = externalEngagementByUri.get(uri) ?? {};
  return {
    likeCount: likeCount + records.countBySubject('app.bsky.feed.like', uri),
    repostCount: repostCount + records.countBySubject('app.bsky.feed.repost', uri),
    replyCount: records.countResponses('replies', uri),
    quoteCount: records.countResponses('quotes', uri),
  };
}
