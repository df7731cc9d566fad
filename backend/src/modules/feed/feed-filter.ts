import { app } from '@bsky/sdk/lexicons';

import { readCachedPreferences, selectPreferences } from '../../network/preferences.js';
import type { AccountContext } from '../../shared/context.js';
import type { ProfileView } from '../moderation/actor-decision.js';
import type { Post } from '../post/post.validation.js';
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

export function areRepostsMuted({ viewer }: ProfileView): boolean {
  return viewer?.muted === true || viewer?.mutedOnlyReposts === true;
}

/** The rule that drops a repost because of its reposter, in Following, custom feeds and lists. */
export function isMutedRepost(view: FeedItemView): boolean {
  const repost = findRepost(view);
  return repost !== undefined && areRepostsMuted(repost.by);
}

function isQuotePost(post: Post): boolean {
  const recordType = post.embed.record?.type;
  return recordType === 'quote' || recordType === 'unavailable';
}

export function isViewerOrFollowed(author: ProfileView | undefined, viewerDid: string): boolean {
  return author?.did === viewerDid || author?.viewer?.following !== undefined;
}

/** A reposted reply counts as a repost. Any other reply needs its parent. */
export function matchesFollowingFilter(
  { post, repostedBy, parentPost }: Pick<FeedItem, 'post' | 'repostedBy' | 'parentPost'>,
  filter: FollowingFilter,
): boolean {
  if (filter.hideQuotePosts && isQuotePost(post)) return false;
  if (repostedBy) return !filter.hideReposts;
  if (!post.replyParentUri) return true;
  return !filter.hideReplies && parentPost !== undefined;
}

/** `item` is the mapped and moderated form of `view`. */
export function isShownInFollowing(
  view: FeedItemView,
  item: FeedItem,
  filter: FollowingFilter,
): boolean {
  if (!matchesFollowingFilter(item, filter) || isMutedRepost(view)) return false;
  return !item.parentPost || isViewerOrFollowed(findParentView(view)?.author, filter.viewerDid);
}
