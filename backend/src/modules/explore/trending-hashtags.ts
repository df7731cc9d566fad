import type { DidString } from '@atproto/lex';
import { LRUCache } from 'lru-cache';

import type { Network } from '../../network/network.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import { hasMutedWord } from '../moderation/muted-word-matcher.js';
import { parsePostRecord } from '../post/post-record.js';
import { stripBidiControls } from '../rich-text/bidi-controls.js';
import { mapSegments } from '../rich-text/rich-text.mapper.js';
import type { TextSegment } from '../rich-text/rich-text.validation.js';
import { rankHashtags } from './hashtag-ranking.js';
import { fetchTrendingTopics } from './trending-topics.js';
import type { TrendingTopic } from './trending-topics.js';

const CACHE_TTL_MS = 10 * 60_000;
const MAX_HASHTAG_COUNT = 15;
const SAMPLE_AUTHOR_COUNT = 3;
/** One account cannot make a hashtag trend. */
const MIN_AUTHOR_COUNT = 2;

interface TopicPost {
  topicName: string;
  author: { did: DidString };
  segments: TextSegment[];
}

export interface HashtagTrend {
  tag: string;
  /** The highest-ranked topic in which the hashtag occurs. */
  topicName: string;
  sampleAuthorDids: DidString[];
}

/** Labelled posts are left out, because the ranking is shared by accounts that hide them. */
function mapTopicPosts({ name, posts }: TrendingTopic): TopicPost[] {
  const topicName = stripBidiControls(name);
  return posts.flatMap(({ author, record, labels = [] }) => {
    const post = labels.length === 0 ? parsePostRecord(record) : undefined;
    return post ? { topicName, author, segments: mapSegments(post.text, post.facets) } : [];
  });
}

async function deriveHashtagTrends(network: Network): Promise<HashtagTrend[]> {
  const topics = await fetchTrendingTopics(network);
  return rankHashtags(topics.flatMap(mapTopicPosts))
    .filter(({ posts }) => posts.length >= MIN_AUTHOR_COUNT)
    .slice(0, MAX_HASHTAG_COUNT)
    .map(({ tag, posts }) => ({
      tag,
      topicName: posts[0]?.topicName ?? '',
      sampleAuthorDids: posts.slice(0, SAMPLE_AUTHOR_COUNT).map((post) => post.author.did),
    }));
}

const trendCache = new LRUCache<Network, HashtagTrend[]>({
  max: 1,
  ttl: CACHE_TTL_MS,
  fetchMethod: deriveHashtagTrends,
});

/** Returns the ranking that all accounts share, without this account's muted words. */
export async function listHashtagTrends(
  network: Network,
  { mutedWordRules }: ModerationContext,
): Promise<HashtagTrend[]> {
  const trends = await trendCache.forceFetch(network);
  return trends.filter(({ tag, topicName }) => {
    const subject = { texts: [tag, topicName], tags: [tag], isAuthorFollowed: false };
    return !hasMutedWord(subject, mutedWordRules);
  });
}
