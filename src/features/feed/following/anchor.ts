import type { FeedItem, TimelinePosition } from '@/api/generated/types.gen';

/** An item of Following and how far its top edge is above the top of the viewport. */
export type Anchor = Pick<TimelinePosition, 'postUri' | 'reposterDid' | 'sortedAt' | 'offsetPx'>;

export function createAnchor(item: FeedItem, offsetPx = 0): Anchor {
  return {
    postUri: item.post.uri,
    reposterDid: item.repostedBy?.did,
    sortedAt: item.sortedAt,
    offsetPx,
  };
}

export function isSameItem(first: Anchor, second: Anchor): boolean {
  return first.postUri === second.postUri && first.reposterDid === second.reposterDid;
}

/** A later repost of the anchor's post does not match, even by the same account. */
export function matchesAnchor(item: FeedItem, anchor: Anchor): boolean {
  return isSameItem(createAnchor(item), anchor) && item.sortedAt <= anchor.sortedAt;
}
