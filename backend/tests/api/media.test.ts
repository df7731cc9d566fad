import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';

import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { listDataDirectory } from '../support/data-directory.js';
import { expectError } from '../support/expect-error.js';
import {
  buildNewPost,
  createImage,
  ORANGE,
  publishPosts,
  uploadFile,
} from '../support/publishing.js';
import { backendUrl } from '../support/test-backend.js';
import { createTestUser } from '../support/test-user.js';

let user;

beforeAll(async () => {
  user = await createTestUser();
});

/** A PDS serves a blob only once a record uses it. */
async function postImage(bytes, filename) {
  const { body: upload } = await uploadFile(user, bytes, filename).expect(200);
  const media = { type: 'images', images: [{ blob: upload.blob, alt: '' }] };
  await publishPosts(user, [buildNewPost('', { media })]).expect(200);
  const { body: storedBytes } = await user.client.getBlob(user.did, upload.blob.ref.$link);
  return { upload, storedImage: sharp(storedBytes) };
}

function listTemporaryFiles() {
  return listDataDirectory('uploads');
}

describe('POST /media with an image', () => {
  it('turns a rotated photo upright and removes its metadata', async () => {
    const photo = await createImage(60, 40)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();

    const { upload, storedImage } = await postImage(photo, 'photo.jpg');

    const { width, height, exif, icc, xmp } = await storedImage.metadata();
    expect({ width, height, exif, icc, xmp }).toEqual({ width: 40, height: 60 });
    expect(upload.aspectRatio).toEqual({ width: 40, height: 60 });
  });

  it.each(['jpeg', 'png', 'webp', 'gif'])(
    'keeps the colour of a %s and reports the stored type',
    async (format) => {
      const bytes = await createImage(30, 30).toFormat(format).toBuffer();

      const { upload, storedImage } = await postImage(bytes, 'any-name.jpg');

      expect(upload.blob.mimeType).toBe(`image/${(await storedImage.metadata()).format}`);
      const [r, g, b] = await storedImage.raw().toBuffer();
      expect([r, g, b]).toEqual(Object.values(ORANGE).map((value) => expect.closeTo(value, -1)));
    },
  );

  it('keeps transparency', async () => {
    const sticker = await createImage(30, 30, { ...ORANGE, alpha: 0 })
      .webp()
      .toBuffer();

    const { storedImage } = await postImage(sticker, 'sticker.webp');

    expect((await storedImage.stats()).isOpaque).toBe(false);
  });

  it('posts a 48-megapixel photo', async () => {
    const { upload } = await postImage(
      await createImage(8000, 6000).jpeg().toBuffer(),
      'large.jpg',
    );

    expect(upload.aspectRatio).toEqual({ width: 2000, height: 1500 });
  });

  it('compresses random noise to under 1 MB', async () => {
    const raw = { width: 2000, height: 2000, channels: 3 };
    const noise = await sharp(randomBytes(2000 * 2000 * 3), { raw })
      .jpeg({ quality: 100 })
      .toBuffer();

    const { body } = await uploadFile(user, noise, 'noise.jpg').expect(200);

    expect(body.blob.size).toBeLessThan(1_000_000);
  });

  it('stores an avatar at a smaller size', async () => {
    const { body } = await uploadFile(
      user,
      await createImage(1500, 1500).jpeg().toBuffer(),
      'me.jpg',
      'avatar',
    );

    expect(body.aspectRatio).toEqual({ width: 1000, height: 1000 });
  });
});

describe('POST /media with a bad file', () => {
  it.each([
    ['text', 'Not a photo', 'photo.jpg'],
    ['an empty file', '', 'photo.jpg'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'drawing.png'],
  ])('refuses %s named as a photo', async (_name, content, filename) => {
    expectError(
      await uploadFile(user, Buffer.from(content), filename),
      415,
      'UNSUPPORTED_MEDIA_TYPE',
    );
  });

  it('refuses a photo named as a video', async () => {
    const response = await uploadFile(user, await createImage(9, 9).jpeg().toBuffer(), 'clip.mp4');

    expectError(response, 415, 'UNSUPPORTED_MEDIA_TYPE');
  });

  it('refuses a truncated photo', async () => {
    const photo = await createImage(900, 900).jpeg().toBuffer();

    expectError(
      await uploadFile(user, photo.subarray(0, 1000), 'photo.jpg'),
      422,
      'MEDIA_UNREADABLE',
    );
  });

  it('refuses too many pixels before decoding them', async () => {
    const photo = await createImage(9, 9).jpeg().toBuffer();
    const frameHeaderOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
    photo.writeUInt16BE(30_000, frameHeaderOffset + 5);
    photo.writeUInt16BE(30_000, frameHeaderOffset + 7);

    expectError(await uploadFile(user, photo, 'photo.jpg'), 413, 'IMAGE_TOO_LARGE');
  });

  it('refuses a file over 100 MB and keeps none of it', async () => {
    const response = await uploadFile(user, Buffer.alloc(100 * 1024 * 1024 + 1), 'clip.mp4');

    expectError(response, 413, 'VIDEO_TOO_LARGE');
    expect(await listTemporaryFiles()).toEqual([]);
  });

  it('refuses a request without a file', async () => {
    expectError(await user.api.post('/media').send({}), 400, 'INVALID_REQUEST');
  });

  it('refuses a malformed multipart body', async () => {
    const response = await user.api
      .post('/media')
      .type('multipart/form-data; boundary=x')
      .send('--x\r\nbroken');

    expectError(response, 400, 'INVALID_REQUEST');
  });
});

describe('the temporary file of an upload', () => {
  it('is deleted after a success', async () => {
    await uploadFile(user, await createImage(9, 9).png().toBuffer(), 'photo.png').expect(200);

    expect(await listTemporaryFiles()).toEqual([]);
  });

  it('is deleted after a refusal', async () => {
    await uploadFile(user, Buffer.from('Not a photo'), 'photo.png').expect(415);

    expect(await listTemporaryFiles()).toEqual([]);
  });

  it('is deleted when the connection drops', async () => {
    const request = sendHttpRequest(`${backendUrl}/media`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${user.session.accessJwt}`,
        'content-type': 'multipart/form-data; boundary=x',
      },
    });
    request.write(
      `--x\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n${'a'.repeat(100_000)}`,
    );
    await expect.poll(listTemporaryFiles).toHaveLength(1);

    await once(request.destroy(), 'error');

    await expect.poll(listTemporaryFiles).toEqual([]);
  });
});
