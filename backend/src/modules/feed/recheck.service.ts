import { clearCachedPreferences } from '../../network/preferences.js';
import type { AccountContext } from '../../shared/context.js';
import { mapActor } from '../actor/actor.mapper.js';
import type { Actor } from '../actor/actor.validation.js';
import { fetchProfileViews } from '../actor/fetch-profile-views.js';
import { isBlocked } from '../moderation/actor-decision.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import { fetchPostViews } from '../post/fetch-posts.js';
import { mapPost } from '../post/post.mapper.js';
import type { Post } from '../post/post.validation.js';
import {
  areRepostsMuted,
  isViewerOrFollowed,
  loadFollowingFilter,
  matchesFollowingFilter,
} from './feed-filter.js';
import { buildItemKey } from './feed.mapper.js';
import type { ItemReference, RecheckedItem, RecheckedPost } from './recheck.validation.js';

function mapRecheckedPost({ author, moderation, embed }: Post): RecheckedPost {
  return { author, moderation, record: embed.record };
}

/** Omits the accounts whose reposts must not show. */
async function fetchReposters(
  account: AccountContext,
  references: ItemReference[],
  moderation: ModerationContext,
): Promise<Actor[]> {
  const dids = new Set(references.flatMap(({ reposterDid }) => reposterDid ?? []));
  return (await fetchProfileViews(account, [...dids]))
    .filter((view) => !isBlocked(view) && !areRepostsMuted(view))
    .map((view) => mapActor(view, moderation));
}

/** Costs one network request per 25 distinct posts, and one per 25 distinct reposters. */
export async function recheckItems(
  account: AccountContext,
  feedKey: string,
  references: ItemReference[],
): Promise<RecheckedItem[]> {
  // The app does not repeat a recheck, so it must see a change just made in another app.
  clearCachedPreferences(account.did);
  const moderation = await loadModerationContext(account);
  const isFollowing = feedKey === 'following';
  const filter = await loadFollowingFilter(account, true);

  const uris = references.flatMap(({ postUri, parentUri }) =>
    parentUri ? [postUri, parentUri] : postUri,
  );
  const [views, reposters] = await Promise.all([
    fetchPostViews(account, [...new Set(uris)]),
    fetchReposters(account, references, moderation),
  ]);
  const postsByUri = new Map(views.map((view) => [view.uri, mapPost(view, moderation)]));
  const repostersByDid = new Map(reposters.map((actor) => [actor.did, actor]));
  const followedPostUris = new Set(
    views.filter(({ author }) => isViewerOrFollowed(author, account.did)).map(({ uri }) => uri),
  );

  return references.flatMap(({ postUri, reposterDid, parentUri }) => {
    const post = postsByUri.get(postUri);
    const repostedBy = reposterDid && repostersByDid.get(reposterDid);
    const parentPost = parentUri && postsByUri.get(parentUri);
    const isRepostHidden = reposterDid !== undefined && !repostedBy;
    const showsWithoutRepost = isFollowing && followedPostUris.has(postUri);
    if (!post || (isRepostHidden && !showsWithoutRepost)) return [];
    if (isFollowing && !matchesFollowingFilter({ post, repostedBy, parentPost }, filter)) return [];

    return {
      itemKey: buildItemKey(postUri, reposterDid),
      post: mapRecheckedPost(post),
      repostedBy,
      parentPost: parentPost && mapRecheckedPost(parentPost),
    };
  });
}
