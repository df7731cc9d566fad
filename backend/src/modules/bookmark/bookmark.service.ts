import type { AtUriString, CidString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { callLeniently } from '../../network/lenient-call.js';
import { readNonEmptyPage } from '../../network/paging.js';
import type { AccountContext } from '../../shared/context.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { mapBookmark } from './bookmark.mapper.js';
import type { BookmarkPage } from './bookmark.validation.js';

const { bookmark } = app.bsky;

export async function listBookmarks(
  account: AccountContext,
  startCursor: string | undefined,
): Promise<BookmarkPage> {
  const moderation = await loadModerationContext(account);
  return readNonEmptyPage(startCursor, async (cursor) => {
    const page = await callLeniently(account.client, bookmark.getBookmarks, { params: { cursor } });
    return {
      items: page.bookmarks.map((view) => mapBookmark(view, moderation)),
      cursor: page.cursor,
    };
  });
}

export async function createBookmark(
  account: AccountContext,
  uri: AtUriString,
  cid: CidString,
): Promise<void> {
  await account.client.call(bookmark.createBookmark, { uri, cid });
}

export async function deleteBookmark(account: AccountContext, uri: AtUriString): Promise<void> {
  await account.client.call(bookmark.deleteBookmark, { uri });
}
