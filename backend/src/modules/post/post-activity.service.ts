import type { AtUriString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import {
  LENIENT_RESPONSE,
  readNonEmptyPage,
  selectValidItems,
} from '../../network/lenient-page.js';
import type { AccountContext } from '../../shared/context.js';
import { mapActorSummaries } from '../actor/actor.mapper.js';
import type { ActorPage } from '../actor/actor.validation.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { mapPost } from './post.mapper.js';
import type { PostPage } from './post.validation.js';

const { getLikes, getQuotes, getRepostedBy } = app.bsky.feed;

export async function listLikers(
  account: AccountContext,
  uri: AtUriString,
  startCursor: string | undefined,
): Promise<ActorPage> {
  const moderation = await loadModerationContext(account);
  return readNonEmptyPage(startCursor, async (cursor) => {
    const page = await account.client.call(getLikes, { uri, cursor }, LENIENT_RESPONSE);
    const views = selectValidItems(getLikes.like, page.likes).map(({ actor }) => actor);
    return { items: mapActorSummaries(views, moderation), cursor: page.cursor };
  });
}

export async function listReposters(
  account: AccountContext,
  uri: AtUriString,
  startCursor: string | undefined,
): Promise<ActorPage> {
  const moderation = await loadModerationContext(account);
  return readNonEmptyPage(startCursor, async (cursor) => {
    const page = await account.client.call(getRepostedBy, { uri, cursor }, LENIENT_RESPONSE);
    const views = selectValidItems(app.bsky.actor.defs.profileView, page.repostedBy);
    return { items: mapActorSummaries(views, moderation), cursor: page.cursor };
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
