import type { AccountContext } from '../../shared/context.js';
import { getTagKey, isValidTag, rankHashtags } from '../explore/hashtag-ranking.js';
import { listHashtagTrends } from '../explore/trending-hashtags.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { normalizePostQuery, searchPosts } from './search.service.js';
import type { HashtagSuggestion, HashtagSuggestions } from './search.validation.js';

const MAX_SUGGESTION_COUNT = 20;

/** Reads `#night trains!` as `nighttrains`. */
function getTypedTag(query: string): string {
  return query.replaceAll(/[\s#]/g, '').replaceAll(/^\p{P}+|\p{P}+$/gu, '');
}

async function listTrendingTags(account: AccountContext): Promise<HashtagSuggestion[]> {
  const trends = await listHashtagTrends(account.app.network, await loadModerationContext(account));
  return trends.map(({ tag, topicName }) => ({ tag, topicName }));
}

async function listTagsInPosts(account: AccountContext, q: string): Promise<HashtagSuggestion[]> {
  const { items } = await searchPosts(account, { q, sort: 'top' });
  const unmoderatedPosts = items.filter((post) => !post.moderation);
  return rankHashtags(unmoderatedPosts).map(({ tag }) => ({ tag }));
}

/** Keeps the first suggestion of each tag. */
function removeDuplicates(suggestions: HashtagSuggestion[]): HashtagSuggestion[] {
  const keys = suggestions.map(({ tag }) => getTagKey(tag));
  return suggestions.filter(({ tag }, index) => keys.indexOf(getTagKey(tag)) === index);
}

/**
 * Lists the typed tag, then the trending tags and the tags in matching posts that contain it, then
 * the other tags in those posts. An empty `input` lists the trending tags.
 */
export async function suggestHashtags(
  account: AccountContext,
  input: string,
): Promise<HashtagSuggestions> {
  const query = normalizePostQuery(input).replace(/^#/, '');
  const [trendingTags, postTags] = await Promise.all([
    listTrendingTags(account).catch((error: unknown) => {
      account.app.logger.warn({ err: error }, 'Suggesting hashtags without trends');
      return [];
    }),
    listTagsInPosts(account, query),
  ]);

  const typedTag = getTypedTag(query);
  const typedKey = getTagKey(typedTag);
  const candidates = [...trendingTags, ...postTags, { tag: typedTag }];
  const suggestions = [
    ...candidates.filter(({ tag }) => getTagKey(tag) === typedKey),
    ...candidates.filter(({ tag }) => getTagKey(tag).includes(typedKey)),
    ...postTags,
  ].filter(({ tag }) => isValidTag(tag));
  return { items: removeDuplicates(suggestions).slice(0, MAX_SUGGESTION_COUNT) };
}
