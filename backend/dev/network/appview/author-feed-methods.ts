import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { app } from '@bsky/sdk/lexicons';

import type { Account } from '../state/account-store.js';
import type { NetworkState } from '../state/network-state.js';
import { getPageNewestFirst } from '../state/paging.js';
import { hasMedia, hasVideo } from '../state/post-content.js';
import { getUriAuthority, isRecordOf, type StoredRecord } from '../state/stored-record.js';
import { buildFeed } from '../views/feed-views.js';
import { findProfile } from '../views/profile-views.js';
import { buildActorViewerState } from '../views/relationships.js';
import { getViewContext, type ViewContext } from '../views/view-context.js';
import { findVisiblePost } from '../views/visible-records.js';
import { toJsonOutput } from '../xrpc.js';

const FILTERS_WITHOUT_REPOSTS = ['posts_with_media', 'posts_with_video', 'posts_and_replies_only'];

function matchesFilter(item: StoredRecord, filter: string): boolean {
  if (!isRecordOf(item, 'app.bsky.feed.post')) return !FILTERS_WITHOUT_REPOSTS.includes(filter);
  const { reply } = item.value;
  switch (filter) {
    case 'posts_no_replies':
      return !reply;
    case 'posts_and_author_threads':
      return (
        !reply || [reply.root, reply.parent].every(({ uri }) => getUriAuthority(uri) === item.did)
      );
    case 'posts_with_media':
      return hasMedia(item);
    case 'posts_with_video':
      return hasVideo(item);
    default:
      return true;
  }
}

function getReadableAuthor(context: ViewContext, actor: string): Account {
  const author = context.state.accounts.findActive(actor);
  if (!author) throw new InvalidRequestError('Profile not found');
  const { blocking, blockedBy } = buildActorViewerState(context, author.did) ?? {};
  if (blocking)
    throw new InvalidRequestError(`Requester has blocked actor: ${actor}`, 'BlockedActor');
  if (blockedBy)
    throw new InvalidRequestError(`Requester is blocked by actor: ${actor}`, 'BlockedByActor');
  return author;
}

function prependPinnedPost(
  context: ViewContext,
  author: Account,
  feed: app.bsky.feed.defs.FeedViewPost[],
): app.bsky.feed.defs.FeedViewPost[] {
  const { state } = context;
  const pinnedPost = findVisiblePost(state, findProfile(state, author)?.value.pinnedPost?.uri);
  if (!pinnedPost) return feed;
  const reason = app.bsky.feed.defs.reasonPin.build({});
  return [
    ...buildFeed(context, [pinnedPost]).map((item) => ({ ...item, reason })),
    ...feed.filter(({ post }) => post.uri !== pinnedPost.uri),
  ];
}

export function registerAuthorFeedMethods(server: Server, state: NetworkState): void {
  server.add(app.bsky.feed.getAuthorFeed, ({ req, params }) => {
    const context = getViewContext(state, req);
    const author = getReadableAuthor(context, params.actor);
    const authorItems = state.records.listFeedItems(author.did);
    const { items, cursor } = getPageNewestFirst(authorItems, params, (item) =>
      matchesFilter(item, params.filter),
    );
    const feed = buildFeed(context, items);
    const includesPin = params.includePins && !params.cursor;
    return toJsonOutput({
      feed: includesPin ? prependPinnedPost(context, author, feed) : feed,
      cursor,
    });
  });

  server.add(app.bsky.feed.getActorLikes, ({ req, params }) => {
    const context = getViewContext(state, req);
    const account = state.accounts.find(params.actor);
    if (!account || account !== context.viewer) throw new InvalidRequestError('Profile not found');

    const likes = state.records.listByAuthor('app.bsky.feed.like', account.did);
    const { items, cursor } = getPageNewestFirst(likes, params);
    const posts = items.flatMap(({ value }) => findVisiblePost(state, value.subject.uri) ?? []);
    return toJsonOutput({ feed: buildFeed(context, posts), cursor });
  });
}
