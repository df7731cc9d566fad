import type { AtUriString } from '@atproto/lex';

import type { AccountContext } from '../../shared/context.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { fetchThread } from './fetch-thread.js';
import { mapThread } from './thread.mapper.js';
import type { Thread, ThreadReplies } from './thread.validation.js';

const MAX_REPLY_DEPTH = 6;
const MAX_PARENT_COUNT = 80;

export async function readThread(
  account: AccountContext,
  postUri: AtUriString,
  maxParentCount = MAX_PARENT_COUNT,
): Promise<Thread> {
  const moderation = await loadModerationContext(account);
  const { focused, hiddenReplyUris } = await fetchThread(account.client, moderation, {
    uri: postUri,
    parentHeight: maxParentCount,
    depth: MAX_REPLY_DEPTH,
  });
  return mapThread(focused, { moderation, hiddenReplyUris });
}

export async function readReplies(
  account: AccountContext,
  postUri: AtUriString,
): Promise<ThreadReplies> {
  const { replies } = await readThread(account, postUri, 0);
  return { replies };
}
