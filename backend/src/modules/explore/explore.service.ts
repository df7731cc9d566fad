import { app } from '@bsky/sdk/lexicons';

import { callLeniently } from '../../network/lenient-call.js';
import { readNonEmptyPage } from '../../network/paging.js';
import type { AccountContext } from '../../shared/context.js';
import { mapActor } from '../actor/actor.mapper.js';
import { fetchProfileViews } from '../actor/fetch-profile-views.js';
import { decideActor } from '../moderation/actor-decision.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { mapFeedSummary } from '../saved-feed/saved-feed.mapper.js';
import type { FeedSummaryPage, TrendingHashtags } from './explore.validation.js';
import { listHashtagTrends } from './trending-hashtags.js';

const FEED_PAGE_SIZE = 25;

export async function listTrendingHashtags(account: AccountContext): Promise<TrendingHashtags> {
  const moderation = await loadModerationContext(account);
  const trends = await listHashtagTrends(account.app.network, moderation);

  // The shared ranking knows no viewer, so blocks and mutes need the account's own profile views.
  const authorDids = [...new Set(trends.flatMap((trend) => trend.sampleAuthorDids))];
  const views = await fetchProfileViews(account, authorDids);
  const authorsByDid = new Map(
    views
      .filter((view) => decideActor(view, moderation).isListed && !view.viewer?.muted)
      .map((view) => [view.did, mapActor(view, moderation)]),
  );

  return {
    items: trends.map(({ tag, topicName, sampleAuthorDids }) => ({
      tag,
      topicName,
      authors: sampleAuthorDids.flatMap((did) => authorsByDid.get(did) ?? []),
    })),
  };
}

export async function listSuggestedFeeds(
  account: AccountContext,
  firstCursor: string | undefined,
): Promise<FeedSummaryPage> {
  const moderation = await loadModerationContext(account);
  return readNonEmptyPage(firstCursor, async (cursor) => {
    const page = await callLeniently(account.client, app.bsky.feed.getSuggestedFeeds, {
      params: { cursor, limit: FEED_PAGE_SIZE },
    });
    const items = page.feeds.flatMap((view) => mapFeedSummary(view, moderation) ?? []);
    return { items, cursor: page.cursor };
  });
}
