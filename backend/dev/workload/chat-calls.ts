import { randomUUID } from 'node:crypto';

import { conversationSchema } from '../../src/modules/chat/conversation/conversation.validation.js';
import { eventBatchSchema } from '../../src/modules/chat/live/chat-event.validation.js';
import { sendResultSchema } from '../../src/modules/chat/message/message.validation.js';
import type { ApiClient } from './api-client.js';
import { TEXT_SEGMENTS } from './request-bodies.js';
import { getSize, WORKLOAD_KEYWORD } from './workload.js';
import type { Workload } from './workload.js';

export async function callChatEndpoints(client: ApiClient, workload: Workload): Promise<void> {
  const params = { convoId: workload.convoId, code: workload.inviteCode };

  await client.call('POST /conversations', { body: { did: workload.contactDid } });
  for (const operation of [
    'GET /conversations',
    'GET /conversations/:convoId',
    'GET /conversations/:convoId/messages',
    'POST /conversations/:convoId/accept',
    'POST /conversations/:convoId/read',
    'PUT /conversations/:convoId/mute',
    'DELETE /conversations/:convoId/mute',
    'GET /invites/:code',
    'PUT /invites/:code/join-request',
    'DELETE /invites/:code/join-request',
  ]) {
    await client.call(operation, { params });
  }
}

export async function callGroupEndpoints(client: ApiClient, workload: Workload): Promise<void> {
  const { followedDids, contactDid, scale } = workload;
  const name = WORKLOAD_KEYWORD;
  const memberDids = followedDids.slice(-getSize('groupMemberCount', scale));

  const group = await client.call('POST /groups', { body: { name, memberDids } });
  const params = { convoId: conversationSchema.parse(group).id, did: contactDid };
  await client.call('PATCH /groups/:convoId', { params, body: { name: `${name} 2` } });
  await client.call('POST /groups/:convoId/members', {
    params,
    body: { memberDids: [contactDid] },
  });
  await client.call('GET /groups/:convoId/members', { params });
  await client.call('DELETE /groups/:convoId/members/:did', { params });
  await client.call('POST /groups/:convoId/invite-link', { params });
  for (const decision of ['reject', 'approve']) {
    workload.addJoinRequest(params.convoId, contactDid);
    await client.call('GET /groups/:convoId/join-requests', { params });
    await client.call(`POST /groups/:convoId/join-requests/:did/${decision}`, { params });
  }
  await client.call('DELETE /groups/:convoId/invite-link', { params });
  await client.call('DELETE /conversations/:convoId', { params });
}

export async function emitSocketEvents(client: ApiClient, { convoId }: Workload): Promise<void> {
  await client.connectSocket();
  const { rev } = eventBatchSchema.parse(await client.call('EMIT chat.sync', { body: {} }));
  await client.call('EMIT convo.open', { body: { convoId } });

  const result = await client.call('EMIT message.send', {
    body: { convoId, clientId: randomUUID(), segments: TEXT_SEGMENTS },
  });
  const message = { convoId, messageId: sendResultSchema.parse(result).message?.id };
  await client.call('EMIT reaction.add', { body: { ...message, value: '🍊' } });
  await client.call('EMIT reaction.remove', { body: { ...message, value: '🍊' } });
  await client.call('EMIT message.delete', { body: message });
  await client.call('EMIT chat.sync (replay)', { body: { rev } });
  client.disconnectSocket();
}
