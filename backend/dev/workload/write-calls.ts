import { z } from 'zod';

import { publishResultSchema } from '../../src/modules/publish/publish.validation.js';
import type { ApiClient } from './api-client.js';
import { buildPublishRequest } from './request-bodies.js';
import { getSize, WORKLOAD_KEYWORD } from './workload.js';
import type { Workload } from './workload.js';

const videoUploadSchema = z.object({ jobId: z.string() });

export async function callPostEndpoints(client: ApiClient, workload: Workload): Promise<void> {
  await client.call('POST /media (photo)', { body: workload.photo });
  const upload = await client.call('POST /media (video)', { body: workload.video });
  await client.call('GET /media/jobs/:jobId', { params: videoUploadSchema.parse(upload) });

  const body = buildPublishRequest(getSize('publishedPostCount', workload.scale));
  const { uri } = publishResultSchema.parse(await client.call('POST /posts', { body }));
  await client.call('DELETE /posts/:postUri', { params: { postUri: uri } });

  const { uri: postUri, cid } = workload.rootPost;
  for (const route of [
    '/posts/:postUri/engagements/like',
    '/posts/:postUri/thread-mute',
    '/bookmarks/:postUri',
  ]) {
    await client.call(`PUT ${route}`, { params: { postUri }, body: { cid } });
    await client.call(`DELETE ${route}`, { params: { postUri } });
  }
}

export async function callModerationEndpoints(
  client: ApiClient,
  { contactDid: did }: Workload,
): Promise<void> {
  for (const type of ['mute', 'repost-mute', 'block']) {
    await client.call(`PUT /relationships/${type}/:did`, { params: { did } });
    await client.call(`GET /relationships/${type}`);
    await client.call(`DELETE /relationships/${type}/:did`, { params: { did } });
  }

  const value = WORKLOAD_KEYWORD;
  await client.call('POST /muted-words', {
    body: { value, isTagOnly: false, excludesFollowing: false },
  });
  await client.call('DELETE /muted-words', { query: { value } });
  await client.call('PATCH /content-filters', { body: { type: 'adultContent', isEnabled: false } });
  await client.call('POST /reports', {
    body: { subject: { type: 'account', did }, reason: 'other', details: WORKLOAD_KEYWORD },
  });
}

export async function callSettingEndpoints(client: ApiClient, workload: Workload): Promise<void> {
  const { feedUris, contactDid } = workload;
  const params = { feedUri: feedUris[0], did: contactDid };

  await client.call('DELETE /saved-feeds/:feedUri', { params });
  await client.call('PUT /saved-feeds/:feedUri', { params, body: { isPinned: true } });
  await client.call('PATCH /saved-feeds', { body: { feedUris } });
  await client.call('DELETE /relationships/follow/:did', { params });
  await client.call('PUT /relationships/follow/:did', { params });
  await client.call('PATCH /profile', { body: { description: WORKLOAD_KEYWORD } });
  await client.call('PUT /notifications/seen', { body: { seenAt: new Date().toISOString() } });
}
