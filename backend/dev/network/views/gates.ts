import { app } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { getRootUri, listMentionedDids } from '../state/post-content.js';
import type { PostRecord, RecordOf } from '../state/stored-record.js';
import { isFollowing, listMemberDids } from './relationships.js';

const { threadgate, postgate } = app.bsky.feed;

export function findThreadgate(
  state: NetworkState,
  root: PostRecord,
): RecordOf<'app.bsky.feed.threadgate'> | undefined {
  return state.records.findByKey('app.bsky.feed.threadgate', root.did, root.rkey);
}

function findPostgate(
  state: NetworkState,
  post: PostRecord,
): app.bsky.feed.postgate.Main | undefined {
  return state.records.findByKey('app.bsky.feed.postgate', post.did, post.rkey)?.value;
}

/** Whether the threadgate of the thread that contains `post` lets `did` reply. */
export function canReply(state: NetworkState, post: PostRecord, did: string): boolean {
  const root = state.records.find('app.bsky.feed.post', getRootUri(post));
  const rules = root && findThreadgate(state, root)?.value.allow;
  if (!rules || root.did === did) return true;

  return rules.some((rule) => {
    if (threadgate.mentionRule.isTypeOf(rule))
      return listMentionedDids(root).some((mentionedDid) => mentionedDid === did);
    if (threadgate.followerRule.isTypeOf(rule)) return isFollowing(state, did, root.did);
    if (threadgate.followingRule.isTypeOf(rule)) return isFollowing(state, root.did, did);
    return threadgate.listRule.isTypeOf(rule) && listMemberDids(state, rule.list).includes(did);
  });
}

export function canQuote(state: NetworkState, post: PostRecord, did: string): boolean {
  const rules = findPostgate(state, post)?.embeddingRules ?? [];
  return post.did === did || !rules.some((rule) => postgate.disableRule.isTypeOf(rule));
}

export function isQuoteDetached(
  state: NetworkState,
  quotedPost: PostRecord,
  quotingPost: PostRecord,
): boolean {
  return findPostgate(state, quotedPost)?.detachedEmbeddingUris?.includes(quotingPost.uri) ?? false;
}
