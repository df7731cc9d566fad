import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { ApiClient } from './client';
import type {
  ChatItemPage,
  Conversation,
  ConversationPage,
  ConversationStatus,
} from './generated/types.gen';
import { zChatItemPage, zConversation, zConversationPage } from './generated/zod.gen';
import { cursorPagingOptions } from './paging';
import type { PagedQueryOptions } from './paging';
import type { ApiRequest } from './transport';

export const CONVERSATIONS_QUERY_KEY = ['conversations'];

/** A response that includes every change made before `requestedAtMs`, from `performance.now()`. */
export type Snapshot<Result> = Result & { requestedAtMs: number };

async function requestSnapshot<Result>(
  api: ApiClient,
  request: ApiRequest<Result>,
): Promise<Snapshot<Result>> {
  const requestedAtMs = performance.now();
  return { ...(await api.request(request)), requestedAtMs };
}

function buildSnapshotPagesOptions<Page extends { cursor?: string }>(
  api: ApiClient,
  queryKey: QueryKey,
  { query, ...request }: ApiRequest<Page>,
): PagedQueryOptions<Snapshot<Page>> {
  return {
    ...cursorPagingOptions,
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      requestSnapshot(api, { ...request, signal, query: { ...query, cursor: pageParam } }),
  };
}

function getConversationPath(convoId: string): string {
  return `/conversations/${encodeURIComponent(convoId)}`;
}

/** Also the prefix of the keys of the conversation's messages and members. */
export function getConversationQueryKey(convoId: string): QueryKey {
  return [...CONVERSATIONS_QUERY_KEY, 'detail', convoId];
}

export function getConversationsQueryOptions(
  api: ApiClient,
  status: ConversationStatus,
): PagedQueryOptions<Snapshot<ConversationPage>> {
  return buildSnapshotPagesOptions(api, [...CONVERSATIONS_QUERY_KEY, 'list', status], {
    path: '/conversations',
    query: { status },
    schema: zConversationPage,
  });
}

export function getConversationQueryOptions(
  api: ApiClient,
  convoId: string,
): UseQueryOptions<Snapshot<Conversation>> {
  return {
    queryKey: getConversationQueryKey(convoId),
    queryFn: ({ signal }) =>
      requestSnapshot(api, { path: getConversationPath(convoId), schema: zConversation, signal }),
  };
}

export function getMessagesQueryOptions(
  api: ApiClient,
  convoId: string,
): PagedQueryOptions<Snapshot<ChatItemPage>> {
  const request = { path: `${getConversationPath(convoId)}/messages`, schema: zChatItemPage };
  return {
    ...buildSnapshotPagesOptions(api, [...getConversationQueryKey(convoId), 'messages'], request),
    // Socket events keep the history current.
    staleTime: Infinity,
  };
}

/** Creates the direct chat with `did` if there is none. */
export function openDirectChat(api: ApiClient, did: string): Promise<Conversation> {
  return api.request({
    method: 'POST',
    path: '/conversations',
    body: { did },
    schema: zConversation,
  });
}

export function acceptChatRequest(api: ApiClient, convoId: string): Promise<Conversation> {
  return api.request({
    method: 'POST',
    path: `${getConversationPath(convoId)}/accept`,
    schema: zConversation,
  });
}

export function markConversationRead(api: ApiClient, convoId: string): Promise<Conversation> {
  return api.request({
    method: 'POST',
    path: `${getConversationPath(convoId)}/read`,
    schema: zConversation,
  });
}

export function setConversationMuted(
  api: ApiClient,
  convoId: string,
  isMuted: boolean,
): Promise<Conversation> {
  const method = isMuted ? 'PUT' : 'DELETE';
  return api.request({
    method,
    path: `${getConversationPath(convoId)}/mute`,
    schema: zConversation,
  });
}

export function leaveConversation(api: ApiClient, convoId: string): Promise<void> {
  return api.request({ method: 'DELETE', path: getConversationPath(convoId), schema: z.void() });
}
