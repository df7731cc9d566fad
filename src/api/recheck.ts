import type { ApiClient } from './client';
import type { FeedItem, RecheckedItem, RecheckRequest } from './generated/types.gen';
import { zRecheckResult } from './generated/zod.gen';

/** The backend's limit for one request. */
export const MAX_RECHECK_ITEM_COUNT = 400;

/** Has items of a feed moderated again. The result omits those that must no longer show. */
export async function recheckItems(
  api: ApiClient,
  feedKey: string,
  items: FeedItem[],
  signal: AbortSignal,
): Promise<RecheckedItem[]> {
  const body: RecheckRequest = {
    items: items.map(({ post, repostedBy, parentPost }) => ({
      postUri: post.uri,
      reposterDid: repostedBy?.did,
      parentUri: parentPost?.uri,
    })),
  };
  const path = `/feeds/${encodeURIComponent(feedKey)}/recheck`;
  return (await api.request({ method: 'POST', path, body, schema: zRecheckResult, signal })).items;
}
