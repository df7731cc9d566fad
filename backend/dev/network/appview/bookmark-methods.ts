import { TID } from '@atproto/common-web';
import { currentDatetimeString } from '@atproto/lex';
import { AtUri } from '@atproto/syntax';
import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { app } from '@bsky/sdk/lexicons';

import { authenticateRequest } from '../auth/authenticate.js';
import type { Account } from '../state/account-store.js';
import type { NetworkState } from '../state/network-state.js';
import { getPageNewestFirst } from '../state/paging.js';
import { buildPostViewOrPlaceholder } from '../views/post-views.js';
import { requireViewContext } from '../views/view-context.js';
import { toJsonOutput } from '../xrpc.js';

function assertPostUri(uri: string): void {
  if (new AtUri(uri).collection !== app.bsky.feed.post.$type) {
    throw new InvalidRequestError(
      `Only post records can be bookmarked: ${uri}`,
      'UnsupportedCollection',
    );
  }
}

export function addBookmark(
  account: Account,
  { uri, cid }: app.bsky.bookmark.createBookmark.$InputBody,
): void {
  assertPostUri(uri);
  if (account.bookmarksByUri.has(uri)) return;
  account.bookmarksByUri.set(uri, {
    subject: { uri, cid },
    createdAt: currentDatetimeString(),
    sortKey: TID.nextStr(),
  });
}

export function registerBookmarkMethods(server: Server, state: NetworkState): void {
  server.add(app.bsky.bookmark.createBookmark, ({ req, input }) => {
    addBookmark(authenticateRequest(state, req).account, input.body);
  });

  server.add(app.bsky.bookmark.deleteBookmark, ({ req, input }) => {
    const { account } = authenticateRequest(state, req);
    assertPostUri(input.body.uri);
    account.bookmarksByUri.delete(input.body.uri);
  });

  server.add(app.bsky.bookmark.getBookmarks, ({ req, params }) => {
    const context = requireViewContext(state, req);
    const { items, cursor } = getPageNewestFirst(
      [...context.viewer.bookmarksByUri.values()],
      params,
    );
    const bookmarks = items.map(({ subject, createdAt }) => ({
      subject,
      createdAt,
      item: buildPostViewOrPlaceholder(context, subject.uri),
    }));
    return toJsonOutput({ bookmarks, cursor });
  });
}
