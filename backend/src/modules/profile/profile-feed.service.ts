import type { DidString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { callLeniently } from '../../network/lenient-call.js';
import { readNonEmptyPage } from '../../network/paging.js';
import { isInCollection } from '../../shared/at-uri.js';
import type { AccountContext } from '../../shared/context.js';
import { fetchProfileView, throwActorError } from '../actor/fetch-profile-view.js';
import { mapFeedItem } from '../feed/feed.mapper.js';
import type { FeedItem } from '../feed/feed.validation.js';
import { isBlocked } from '../moderation/actor-decision.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { fetchPosts } from '../post/fetch-posts.js';
import { parseSubjectUri } from '../post/post-record.js';
import type { ProfileFeedPage, ProfileFeedParams } from './profile.validation.js';

/** One `getPosts` request hydrates this many likes. */
const LIKES_PAGE_SIZE = 25;
const AUTHOR_FEED_PARAMS = {
  posts: { filter: 'posts_and_author_threads', includePins: true, limit: 30 },
  // No filter selects replies alone, so part of each page is discarded.
  replies: { filter: 'posts_and_replies_only', limit: 100 },
  media: { filter: 'posts_with_media', limit: 60 },
} as const;

function isReply({ post, repostedBy }: FeedItem): boolean {
  return post.replyParentUri !== undefined && !repostedBy;
}

async function readAuthorPage(
  account: AccountContext,
  did: DidString,
  tab: keyof typeof AUTHOR_FEED_PARAMS,
  cursor: string | undefined,
): Promise<ProfileFeedPage> {
  const moderation = await loadModerationContext(account);
  const page = await callLeniently(account.client, app.bsky.feed.getAuthorFeed, {
    params: { ...AUTHOR_FEED_PARAMS[tab], actor: did, cursor },
  });
  const items = page.feed
    .flatMap((view) => mapFeedItem(view, moderation, 'direct') ?? [])
    .filter((item) => tab !== 'replies' || isReply(item));
  return { items, cursor: page.cursor };
}

/** The AppView lists only the viewer's own likes, so the records are read from the actor's PDS. */
async function readLikesPage(
  account: AccountContext,
  did: DidString,
  cursor: string | undefined,
): Promise<ProfileFeedPage> {
  const { network } = account.app;
  const { body } = await network
    .createClient(await network.resolvePdsUrl(did))
    .listRecords(app.bsky.feed.like.$type, { repo: did, cursor, limit: LIKES_PAGE_SIZE });

  const uris = body.records
    .slice(0, LIKES_PAGE_SIZE)
    .flatMap(({ value }) => parseSubjectUri(value) ?? [])
    .filter((uri) => isInCollection(uri, app.bsky.feed.post.$type));
  const posts = await fetchPosts(account, uris);
  return {
    items: posts.map((post) => ({ itemKey: post.uri, sortedAt: post.createdAt, post })),
    cursor: body.cursor,
  };
}

export async function readProfileFeedPage(
  account: AccountContext,
  { did, tab }: ProfileFeedParams,
  cursor: string | undefined,
): Promise<ProfileFeedPage> {
  // A PDS serves its records to anyone, so it does not apply blocks.
  if (tab === 'likes' && isBlocked(await fetchProfileView(account, did))) return { items: [] };

  const page = await readNonEmptyPage(cursor, (pageCursor) =>
    tab === 'likes'
      ? readLikesPage(account, did, pageCursor)
      : readAuthorPage(account, did, tab, pageCursor),
  ).catch(throwActorError);
  // With a cursor, the app would scan the whole history of an account that never replies.
  return page.items.length > 0 ? page : { items: [] };
}
