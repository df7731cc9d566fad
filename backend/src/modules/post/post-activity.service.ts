import type { AtUriString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { callLeniently } from '../../network/lenient-call.js';
import type { AccountContext } from '../../shared/context.js';
import type { ActorPage } from '../actor/actor.validation.js';
import { readActorPage } from '../actor/read-actor-page.js';
import type { PostPage } from './post.validation.js';
import { readPostPage } from './read-post-page.js';

const { getLikes, getQuotes, getRepostedBy } = app.bsky.feed;

export function listLikers(
  account: AccountContext,
  uri: AtUriString,
  cursor: string | undefined,
): Promise<ActorPage> {
  return readActorPage(account, {
    cursor,
    fetchPage: async (paging) => {
      const page = await callLeniently(account.client, getLikes, { params: { uri, ...paging } });
      return { items: page.likes.map(({ actor }) => actor), cursor: page.cursor };
    },
  });
}

export function listReposters(
  account: AccountContext,
  uri: AtUriString,
  cursor: string | undefined,
): Promise<ActorPage> {
  return readActorPage(account, {
    cursor,
    fetchPage: async (paging) => {
      const page = await callLeniently(account.client, getRepostedBy, {
        params: { uri, ...paging },
      });
      return { items: page.repostedBy, cursor: page.cursor };
    },
  });
}

export function listQuotes(
  account: AccountContext,
  uri: AtUriString,
  startCursor: string | undefined,
): Promise<PostPage> {
  return readPostPage(account, startCursor, (cursor) =>
    callLeniently(account.client, getQuotes, { params: { uri, cursor } }),
  );
}
