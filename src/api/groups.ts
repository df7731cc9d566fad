import type { ApiClient } from './client';
import { getConversationQueryKey } from './conversations';
import type {
  Conversation,
  GroupMemberPage,
  GroupName,
  JoinRequestPage,
  NewGroup,
  NewMembers,
} from './generated/types.gen';
import { zConversation, zGroupMemberPage, zJoinRequestPage } from './generated/zod.gen';
import { buildPagedQueryOptions } from './paging';
import type { PagedQueryOptions } from './paging';

export interface JoinRequestAnswer {
  did: string;
  decision: 'approve' | 'reject';
}

function getGroupPath(convoId: string): string {
  return `/groups/${encodeURIComponent(convoId)}`;
}

/** `memberCount` is part of the key, so that the list reloads when someone joins or leaves. */
export function getMembersQueryOptions(
  api: ApiClient,
  convoId: string,
  memberCount: number,
): PagedQueryOptions<GroupMemberPage> {
  const queryKey = [...getConversationQueryKey(convoId), 'members', memberCount];
  const request = { path: `${getGroupPath(convoId)}/members`, schema: zGroupMemberPage };
  return { ...buildPagedQueryOptions(api, queryKey, request), gcTime: 0 };
}

export function createGroup(api: ApiClient, body: NewGroup): Promise<Conversation> {
  return api.request({ method: 'POST', path: '/groups', body, schema: zConversation });
}

export function renameGroup(
  api: ApiClient,
  convoId: string,
  body: GroupName,
): Promise<Conversation> {
  return api.request({ method: 'PATCH', path: getGroupPath(convoId), body, schema: zConversation });
}

export function addMembers(
  api: ApiClient,
  convoId: string,
  body: NewMembers,
): Promise<Conversation> {
  const path = `${getGroupPath(convoId)}/members`;
  return api.request({ method: 'POST', path, body, schema: zConversation });
}

export function removeMember(api: ApiClient, convoId: string, did: string): Promise<Conversation> {
  const path = `${getGroupPath(convoId)}/members/${encodeURIComponent(did)}`;
  return api.request({ method: 'DELETE', path, schema: zConversation });
}

export function setInviteLinkEnabled(
  api: ApiClient,
  convoId: string,
  isEnabled: boolean,
): Promise<Conversation> {
  const method = isEnabled ? 'POST' : 'DELETE';
  return api.request({
    method,
    path: `${getGroupPath(convoId)}/invite-link`,
    schema: zConversation,
  });
}

export function getJoinRequestsQueryOptions(
  api: ApiClient,
  convoId: string,
): PagedQueryOptions<JoinRequestPage> {
  const queryKey = [...getConversationQueryKey(convoId), 'joinRequests'];
  const request = { path: `${getGroupPath(convoId)}/join-requests`, schema: zJoinRequestPage };
  return { ...buildPagedQueryOptions(api, queryKey, request), gcTime: 0 };
}

export function answerJoinRequest(
  api: ApiClient,
  convoId: string,
  { did, decision }: JoinRequestAnswer,
): Promise<Conversation> {
  const path = `${getGroupPath(convoId)}/join-requests/${encodeURIComponent(did)}/${decision}`;
  return api.request({ method: 'POST', path, schema: zConversation });
}
