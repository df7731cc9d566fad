import { app } from '@bsky/sdk/lexicons';

import { readCachedPreferences, selectPreferences } from '../../network/preferences.js';
import type { AccountContext } from '../../shared/context.js';
import { findParentView, findRepost } from './feed.mapper.js';
import type { FeedItemView } from './feed.mapper.js';
import type { FeedItem } from './feed.validation.js';

interface FollowingFilter {
  viewerDid: string;
  hideReplies: boolean;
  hideReposts: boolean;
  hideQuotePosts: boolean;
}

export async function loadFollowingFilter(
  account: AccountContext,
  includeReplies: boolean,
): Promise<FollowingFilter> {
  const preferences = await readCachedPreferences(account);
  const homePreference = selectPreferences(app.bsky.actor.defs.feedViewPref, preferences).find(
    (entry) => entry.feed === 'home',
  );
  return {
    viewerDid: account.did,
    hideReplies: !includeReplies || (homePreference?.hideReplies ?? false),
    hideReposts: homePreference?.hideReposts ?? false,
    hideQuotePosts: homePreference?.hideQuotePosts ?? false,
  };
}

/** The rule that drops a repost because of its reposter, in Following, custom feeds and lists. */
export function isMutedRepost(view: FeedItemView): boolean {
  const viewer = findRepost(view)?.by.viewer;
  return viewer?.muted === true || viewer?.mutedOnlyReposts === true;
}

function isQuotePost({ post }: FeedItem): boolean {
  const recordType = post.embed.record?.type;
  return recordType === 'quote' || recordType === 'unavailable';
}

function isReplyToViewerOrFollowed(view: FeedItemView, viewerDid: string): boolean {
  const parentAuthor = findParentView(view)?.author;
  return parentAuthor?.did === viewerDid || parentAuthor?.viewer?.following !== undefined;
}

/** `item` is the mapped and moderated form of `view`. A reposted reply counts as a repost. */
export function isShownInFollowing(
  view: FeedItemView,
  item: FeedItem,
  filter: FollowingFilter,
): boolean {
  if (filter.hideQuotePosts && isQuotePost(item)) return false;
  if (item.repostedBy) return !filter.hideReposts && !isMutedRepost(view);
  if (!item.post.replyParentUri) return true;
  if (filter.hideReplies || !item.parentPost) return false;
  return isReplyToViewerOrFollowed(view, filter.viewerDid);
}
