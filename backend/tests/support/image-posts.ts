import sharp from 'sharp';

import { createPost } from './records.js';

/** Uploads a PNG filled with `color`. */
export async function uploadImage(user, color = 'red') {
  const bytes = await sharp({ create: { width: 60, height: 40, channels: 3, background: color } })
    .png()
    .toBuffer();
  const { body } = await user.client.uploadBlob(bytes, { encoding: 'image/png' });
  return { bytes, blob: body.blob, cid: body.blob.ref.toString() };
}

export function createImagePost(user, text, images, fields) {
  const embed = {
    $type: 'app.bsky.embed.images',
    images: images.map(({ blob }) => ({ image: blob, alt: 'A colour swatch' })),
  };
  return createPost(user, text, { embed, ...fields });
}
