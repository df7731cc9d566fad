// Every request here is anonymous. The result is shown to all accounts, so it must not pass through
// a hosting server that one of them controls.
import { asAtUriString, l } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { callLeniently } from '../../network/lenient-call.js';
import type { Network } from '../../network/network.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { hasErrorCode } from '../../shared/errors/to-http-error.js';

const TOPIC_COUNT = 12;
const POSTS_PER_TOPIC = 100;
const FEED_LINK_PATTERN = /^\/profile\/([^/]+)\/feed\/([^/?#]+)/;
const HASHTAG_LINK_PATTERN = /^\/hashtag\/([^/?#]+)/;

type PostView = app.bsky.feed.defs.PostView;

export interface TrendingTopic {
  name: string;
  posts: PostView[];
}

// The SDK exports no schemas for the app.bsky.unspecced namespace.
const trendView = l.object({ displayName: l.string(), link: l.string() });
const getTrends = l.query(
  'app.bsky.unspecced.getTrends',
  l.params({ limit: l.integer() }),
  l.jsonPayload({ trends: l.array(trendView) }),
);

type TrendView = l.Infer<typeof trendView>;

/** A network that does not implement trends has none. */
async function fetchTrendViews({ publicClient }: Network): Promise<TrendView[]> {
  try {
    const { trends } = await callLeniently(publicClient, getTrends, {
      params: { limit: TOPIC_COUNT },
    });
    return trends;
  } catch (error) {
    if (hasErrorCode(error, 'UPSTREAM_UNSUPPORTED')) return [];
    throw error;
  }
}

async function fetchFeedPosts(network: Network, actor: string, rkey: string): Promise<PostView[]> {
  const did = (await network.resolveHandle(actor)) ?? actor;
  const feedUri = asAtUriString(`at://${did}/${app.bsky.feed.generator.$type}/${rkey}`);
  const { feed } = await callLeniently(network.publicClient, app.bsky.feed.getFeed, {
    params: { feed: feedUri, limit: POSTS_PER_TOPIC },
  });
  return feed.map(({ post }) => post);
}

function getSearchQuery({ link, displayName }: TrendView): string {
  const encodedTag = HASHTAG_LINK_PATTERN.exec(link)?.[1];
  if (encodedTag) return `#${decodeURIComponent(encodedTag)}`;
  return new URL(link, 'https://bsky.app').searchParams.get('q') ?? displayName;
}

async function fetchTopicPosts(network: Network, trend: TrendView): Promise<PostView[]> {
  const [, feedActor, feedRkey] = FEED_LINK_PATTERN.exec(trend.link) ?? [];
  if (feedActor && feedRkey) return fetchFeedPosts(network, feedActor, feedRkey);

  const { posts } = await callLeniently(network.publicClient, app.bsky.feed.searchPosts, {
    params: { q: getSearchQuery(trend), limit: POSTS_PER_TOPIC },
  });
  return posts;
}

/** Returns the network's trending topics with their recent posts, without those that fail to load. */
export async function fetchTrendingTopics(network: Network): Promise<TrendingTopic[]> {
  const trends = await fetchTrendViews(network);
  const results = await Promise.allSettled(
    trends.map(async (trend) => ({
      name: trend.displayName,
      posts: await fetchTopicPosts(network, trend),
    })),
  );
  const topics = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  if (topics.length === 0 && trends.length > 0) {
    throw new HttpError(502, 'UPSTREAM_UNAVAILABLE', `All ${trends.length} topics failed to load`);
  }
  return topics;
}
