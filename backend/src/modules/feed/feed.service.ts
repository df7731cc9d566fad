import type { AccountContext } from '../../shared/context.js';
import { readCustomFeedPage } from './custom-feed.service.js';
import type { FeedPage, FeedQuery } from './feed.validation.js';
import { createFollowingReader } from './following-reader.js';
import { readTimelinePage } from './timeline/read-timeline-page.js';

interface FeedRequest extends FeedQuery {
  feedKey: string;
  acceptLanguage: string | undefined;
}

export async function readFeedPage(
  account: AccountContext,
  { feedKey, acceptLanguage, ...query }: FeedRequest,
): Promise<FeedPage> {
  if (feedKey !== 'following') {
    return readCustomFeedPage(account, { feedUri: feedKey, cursor: query.cursor, acceptLanguage });
  }
  return readTimelinePage(await createFollowingReader(account, query.includeReplies), query);
}
