import type { AtUriString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import {
  LENIENT_RESPONSE,
  readNonEmptyPage,
  selectValidItems,
} from '../../network/lenient-page.js';
import type { Page } from '../../network/lenient-page.js';
import type { AccountContext } from '../../shared/context.js';
import { mapActorSummaries } from '../actor/actor.mapper.js';
import type { ActorPage } from '../actor/actor.validation.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { mapPost } from './post.mapper.js';
import type { PostPage } from './post.validation.js';

const { getLikes, getQuotes, getRepostedBy } = app.bsky.feed;

async function listActors(
  account: AccountContext,
  startCursor: string | undefined,
  fetchViews: (cursor: string | undefined) => Promise<Page<app.bsky.actor.defs.ProfileView>>,
): Promise<ActorPage> {
  const moderation = await loadModerationContext(account);
  return readNonEmptyPage(startCursor, async (cursor) => {
    const page = await fetchViews(cursor);
    return { ...page, items: mapActorSummaries(page.items, moderation) };
  });
}

export function listLikers(
  account: AccountContext,
  uri: AtUriString,
  startCursor: string | undefined,
): Promise<ActorPage> {
  return listActors(account, startCursor, async (cursor) => {
    const page = await account.client.call(getLikes, { uri, cursor }, LENIENT_RESPONSE);
    const likes = selectValidItems(getLikes.like, page.likes);
    return { items: likes.map(({ actor }) => actor), cursor: page.cursor };
  });
}

export function listReposters(
  account: AccountContext,
  uri: AtUriString,
  startCursor: string | undefined,
): Promise<ActorPage> {
  return listActors(account, startCursor, async (cursor) => {
    const page = await account.client.call(getRepostedBy, { uri, cursor }, LENIENT_RESPONSE);
    const items = selectValidItems(app.bsky.actor.defs.profileView, page.repostedBy);
    return { items, cursor: page.cursor };
  });
}

export async function listQuotes(
  account: AccountContext,
  uri: AtUriString,
  startCursor: string | undefined,
): Promise<PostPage> {
  const moderation = await loadModerationContext(account);
  return readNonEmptyPage(startCursor, async (cursor) => {
    const page = await account.client.call(getQuotes, { uri, cursor }, LENIENT_RESPONSE);
    const views = selectValidItems(app.bsky.feed.defs.postView, page.posts);
    return { items: views.flatMap((view) => mapPost(view, moderation) ?? []), cursor: page.cursor };
  });
}
