import type { Post, Thread } from '@/api/generated/types.gen';

import { buildActor, buildPost } from './fixtures';

/** The first letter of `text` names the author. */
export function buildThreadEntry(text: string, overrides: Partial<Post> = {}) {
  const author = buildActor({ did: `did:plc:${text[0]}`, displayName: text[0] });
  const uri = `at://${author.did}/app.bsky.feed.post/${text}`;
  return { type: 'post', uri, post: buildPost({ uri, text, author, ...overrides }) };
}

export function buildThreadReply(text: string, depth: number, hasMoreReplies = false) {
  return { entry: buildThreadEntry(text), depth, hasMoreReplies };
}

export function buildThread(overrides: Partial<Thread> = {}) {
  return {
    parents: [],
    hasMoreParents: false,
    focused: buildThreadEntry('A0'),
    replies: [],
    ...overrides,
  };
}
