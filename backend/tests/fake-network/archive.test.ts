import { describe, expect, it, onTestFinished } from 'vitest';

import { ArchiveModel } from '../../src/modules/archive/archive.model.js';
import { createArchive, requestArchive } from '../support/archives.js';
import { expectError } from '../support/expect-error.js';
import { createImagePost, uploadImage } from '../support/image-posts.js';
import { createPost } from '../support/records.js';
import { createApi, network, restartBackend } from '../support/test-backend.js';
import { createTestUser } from '../support/test-user.js';

async function disconnectNetwork(isDisconnected = () => true) {
  onTestFinished(() => restartBackend());
  await restartBackend({
    transport: (url, init) =>
      isDisconnected(url)
        ? Promise.reject(new TypeError('fetch failed'))
        : network.fetch(url, init),
  });
}

describe('archives', () => {
  it('serves the page and its images with the network stopped', async () => {
    const user = await createTestUser();
    const { url } = await createArchive(
      user,
      await createImagePost(user, 'Kept', [await uploadImage(user)]),
    );
    await disconnectNetwork();

    const html = await (await fetch(url)).text();
    const image = await fetch(new URL(/src="([^"]+\.jpg)"/.exec(html)[1], url));

    expect(html).toContain('Kept');
    expect(image.headers.get('content-type')).toBe('image/jpeg');
  });

  it('counts an image that could not be copied, and shows its alt text', async () => {
    const user = await createTestUser();
    const post = await createImagePost(user, 'A swatch', [await uploadImage(user)]);
    await disconnectNetwork((url) => url.pathname.startsWith('/cdn/'));

    const { url, missingImageCount } = await createArchive(user, post);

    expect(missingImageCount).toBe(1);
    expect(await (await fetch(url)).text()).toContain('Image unavailable: A colour swatch');
  });

  it('refuses the 101st archive of an account', async () => {
    const user = await createTestUser();
    const post = await createPost(user, 'Popular');
    const row = await ArchiveModel.findByPk((await createArchive(user, post)).id);
    await ArchiveModel.bulkCreate(
      Array.from({ length: 99 }, (_, index) => ({ ...row.get(), id: `copy-${index}` })),
    );

    expectError(await requestArchive(user, post), 409, 'ARCHIVE_LIMIT_REACHED');
  });

  it("serves no file outside the archive's directory", async () => {
    const user = await createTestUser();
    const { id } = await createArchive(user, await createPost(user, 'Fenced'));

    const response = await createApi().get(`/archives/${id}/..%2F..%2Fdogear.sqlite`);

    expectError(response, 400, 'INVALID_REQUEST');
  });
});
