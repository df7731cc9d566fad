import { queryOptions } from '@tanstack/react-query';
import type { QueryClient, UnusedSkipTokenOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { ApiClient } from './client';
import type { ActorPage, Engagement, Post, PostPage } from './generated/types.gen';
import { zActorPage, zEngagement, zPost, zPostPage } from './generated/zod.gen';
import { buildPagedQueryOptions } from './paging';
import type { PagedQueryOptions } from './paging';

type EngagementType = 'like' | 'repost';

function getPostPath(postUri: string): string {
  return `/posts/${encodeURIComponent(postUri)}`;
}

function getPostQueryKey(postUri: string): string[] {
  return ['post', postUri];
}

export function getPostQueryOptions(api: ApiClient, postUri: string): UnusedSkipTokenOptions<Post> {
  return queryOptions<Post>({
    queryKey: getPostQueryKey(postUri),
    queryFn: ({ signal }) => api.request({ path: getPostPath(postUri), schema: zPost, signal }),
  });
}

/** Lets the next screen show `post` before any response. */
export function seedPostQuery(queryClient: QueryClient, post: Post): void {
  queryClient.setQueryData(getPostQueryKey(post.uri), post);
}

export function deletePost(api: ApiClient, postUri: string): Promise<void> {
  return api.request({ method: 'DELETE', path: getPostPath(postUri), schema: z.void() });
}

export function createEngagement(
  api: ApiClient,
  type: EngagementType,
  { uri, cid }: Post,
): Promise<Engagement> {
  const path = `${getPostPath(uri)}/engagements/${type}`;
  return api.request({ method: 'PUT', path, body: { cid }, schema: zEngagement });
}

export function deleteEngagement(
  api: ApiClient,
  type: EngagementType,
  postUri: string,
  recordUri: string | undefined,
): Promise<void> {
  const path = `${getPostPath(postUri)}/engagements/${type}`;
  return api.request({ method: 'DELETE', path, query: { recordUri }, schema: z.void() });
}

export function setThreadMuted(api: ApiClient, rootUri: string, isMuted: boolean): Promise<void> {
  const path = `${getPostPath(rootUri)}/thread-mute`;
  return api.request({ method: isMuted ? 'PUT' : 'DELETE', path, schema: z.void() });
}

export function getPostActorsQueryOptions(
  api: ApiClient,
  postUri: string,
  list: 'likes' | 'reposts',
): PagedQueryOptions<ActorPage> {
  const path = `${getPostPath(postUri)}/${list}`;
  return buildPagedQueryOptions(api, ['postActivity', postUri, list], { path, schema: zActorPage });
}

export function getQuotesQueryOptions(
  api: ApiClient,
  postUri: string,
): PagedQueryOptions<PostPage> {
  const path = `${getPostPath(postUri)}/quotes`;
  return buildPagedQueryOptions(api, ['postActivity', postUri, 'quotes'], {
    path,
    schema: zPostPage,
  });
}
