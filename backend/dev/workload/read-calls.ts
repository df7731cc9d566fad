import { catchUpSchema } from '../../src/modules/catch-up/catch-up.validation.js';
import type { ApiClient } from './api-client.js';
import { getSize, WORKLOAD_KEYWORD } from './workload.js';
import type { Workload } from './workload.js';

const READ_ROUTES = [
  '/health',
  '/feeds/following/items',
  '/feeds/:feedUri/items',
  '/feeds/:feedUri/summary',
  '/saved-feeds',
  '/posts/:postUri',
  '/posts/:postUri/likes',
  '/posts/:postUri/reposts',
  '/posts/:postUri/quotes',
  '/threads/:postUri',
  '/threads/:postUri/replies',
  '/bookmarks',
  '/profiles/:did',
  '/profiles/:did/feeds/posts',
  '/profiles/:contactDid/feeds/likes',
  '/profiles/:did/connections/followers',
  '/muted-words',
  '/content-filters',
  '/interaction-settings',
  '/notifications',
  '/notifications/unread-count',
  '/push/status',
  '/explore/hashtags',
  '/explore/feeds',
  '/handles/:handle',
  '/short-links/:shortLinkCode',
];

const SEARCH_ROUTES = [
  '/search/posts',
  '/search/actors',
  '/suggestions/actors',
  '/suggestions/hashtags',
];

export async function callReadEndpoints(client: ApiClient, workload: Workload): Promise<void> {
  const { did, contactDid, handle, shortLinkCode, feedUris, rootPost } = workload;
  const [feedUri] = feedUris;
  const params = { did, contactDid, handle, shortLinkCode, feedUri, postUri: rootPost.uri };
  const query = { q: WORKLOAD_KEYWORD };

  for (const route of READ_ROUTES) await client.call(`GET ${route}`, { params });
  for (const route of SEARCH_ROUTES) await client.call(`GET ${route}`, { query });
  await client.call('GET /link-card', { query: { url: `${workload.webPageUrl}?${Date.now()}` } });
}

export async function callBacklogEndpoints(client: ApiClient, workload: Workload): Promise<void> {
  const { rootPost, unreadPosts, scale } = workload;
  const position = { postUri: rootPost.uri, sortedAt: rootPost.sortedAt };
  const items = unreadPosts
    .slice(0, getSize('recheckedItemCount', scale))
    .map(({ uri }) => ({ postUri: uri }));

  await client.call('GET /feeds/following/items (at a position)', { query: position });
  await client.call('POST /feeds/following/recheck', { body: { items } });

  const body = { position, includeReplies: true };
  let catchUp = catchUpSchema.parse(await client.call('POST /catch-ups', { body }));
  const params = { id: catchUp.id };
  while (!catchUp.digest) {
    catchUp = catchUpSchema.parse(
      await client.call('POST /catch-ups/:id/scan (500 more posts)', { params }),
    );
  }
  await client.call('POST /catch-ups/:id/scan (complete)', { params });
  await client.call('GET /catch-ups/:id/items', { params, query: { section: 'mostLiked' } });
}
