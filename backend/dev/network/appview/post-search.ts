import type { NetworkState } from '../state/network-state.js';
import { listTags } from '../state/post-content.js';
import type { PostRecord } from '../state/stored-record.js';

const QUERY_TERM_PATTERN = /"[^"]+"|\S+/g;

function matchesTerm(state: NetworkState, post: PostRecord, term: string): boolean {
  if (term.startsWith('#')) return listTags(post).some((tag) => `#${tag.toLowerCase()}` === term);
  if (term.startsWith('from:'))
    return state.accounts.find(term.replace(/^from:@?/, ''))?.did === post.did;
  return post.value.text.toLowerCase().includes(term.replaceAll('"', ''));
}

/** Lists, oldest first, the posts that match every word, `"phrase"`, `#tag` and `from:handle`. */
export function searchPosts(state: NetworkState, query: string): PostRecord[] {
  const terms: string[] = query.toLowerCase().match(QUERY_TERM_PATTERN) ?? [];
  return state.records
    .listByCollection('app.bsky.feed.post')
    .filter((post) => terms.every((term) => matchesTerm(state, post, term)));
}
