import { TID } from '@atproto/common-web';
import sharp from 'sharp';

export const ORANGE = { r: 240, g: 120, b: 40 };

export function createImage(width, height, background = ORANGE) {
  return sharp({ create: { width, height, channels: 'alpha' in background ? 4 : 3, background } });
}

export function uploadFile(user, bytes, filename, purpose = 'post') {
  return user.api.post('/media').query({ purpose }).attach('file', bytes, filename);
}

export function buildNewPost(text, fields) {
  return { recordKey: TID.nextStr(), segments: [{ type: 'text', text }], ...fields };
}

export function publishPosts(user, posts, fields) {
  return user.api.post('/posts').send({ posts, langs: ['en'], ...fields });
}

export async function listPostRecords(user) {
  const { body } = await user.client.listRecords('app.bsky.feed.post');
  return body.records.map(({ value }) => value);
}
