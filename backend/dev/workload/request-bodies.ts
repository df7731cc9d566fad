import { TID } from '@atproto/common-web';

import { WORKLOAD_KEYWORD } from './workload.js';
import type { TimelinePost } from './workload.js';

export const TEXT_SEGMENTS = [{ type: 'text', text: WORKLOAD_KEYWORD }];

export function buildPosition({ uri, sortedAt }: TimelinePost): object {
  const updatedAt = new Date().toISOString();
  return { postUri: uri, sortedAt, offsetPx: 0, updatedAt, deviceId: '1', deviceType: 'phone' };
}

export function buildPublishRequest(postCount: number): object {
  const posts = Array.from({ length: postCount }, () => ({
    recordKey: TID.nextStr(),
    segments: TEXT_SEGMENTS,
  }));
  return { posts, langs: ['en'] };
}
