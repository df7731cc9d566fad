import { app } from '@bsky/sdk/lexicons';

import { callLeniently } from '../../network/lenient-call.js';
import type { AccountContext } from '../../shared/context.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { isEmbedViewMissing } from '../post/post.mapper.js';
import { isShownInFollowing, loadFollowingFilter } from './feed-filter.js';
import { getSortTime, mapFeedItem } from './feed.mapper.js';
import type { FeedItemView } from './feed.mapper.js';
import type { TimelineEntry, TimelineReader } from './timeline/timeline-scan.js';

const NETWORK_PAGE_SIZE = 100;

/**
 * The PDS inserts the account's unindexed posts, which lack `viewer`, into every page regardless of
 * their sort time. They are kept only on the top page, in sort order and with their embed; the
 * others appear once they are indexed.
 */
function filterUnindexedPosts(
  views: FeedItemView[],
  viewerDid: string,
  isTopPage: boolean,
): FeedItemView[] {
  const isUnindexed = ({ post }: FeedItemView): boolean =>
    post.author.did === viewerDid && !post.viewer;
  const indexedViews = views.filter((view) => !isUnindexed(view));
  if (!isTopPage) return indexedViews;

  const newestIndexedTime = indexedViews[0] ? getSortTime(indexedViews[0]) : '';
  const unindexedViews = views
    .filter((view) => isUnindexed(view) && !isEmbedViewMissing(view.post))
    .filter((view) => getSortTime(view) >= newestIndexedTime);
  return [...unindexedViews, ...indexedViews];
}

/** Returns a reader of the account's Following timeline, moderated and filtered. */
export async function createFollowingReader(
  account: AccountContext,
  includeReplies: boolean,
): Promise<TimelineReader> {
  const moderation = await loadModerationContext(account);
  const filter = await loadFollowingFilter(account, includeReplies);

  function mapEntry(view: FeedItemView): TimelineEntry {
    const item = mapFeedItem(view, moderation);
    if (item && isShownInFollowing(view, item, filter)) return { sortedAt: item.sortedAt, item };
    return { sortedAt: getSortTime(view) };
  }

  return async (cursor) => {
    const page = await callLeniently(account.client, app.bsky.feed.getTimeline, {
      params: { cursor, limit: NETWORK_PAGE_SIZE },
    });
    const entries = filterUnindexedPosts(page.feed, account.did, cursor === undefined).map(
      mapEntry,
    );
    return { entries, cursor: page.cursor };
  };
}
