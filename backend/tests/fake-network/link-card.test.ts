import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { fetchLoopbackAddress } from '../../dev/loopback-transport.js';
import { fetchPublicAddress } from '../../src/network/public-transport.js';
import { expectError } from '../support/expect-error.js';
import { startLoopbackServer } from '../support/loopback-server.js';
import { createImage } from '../support/publishing.js';
import { restartBackend } from '../support/test-backend.js';
import { createTestUser } from '../support/test-user.js';

let user;

beforeAll(async () => {
  await restartBackend({ transport: fetchLoopbackAddress });
  user = await createTestUser();
});

/** Serves `page` at `/` and `image` at every other path. */
async function getLinkCard(page, { contentType = 'text/html', image } = {}) {
  const { url } = await startLoopbackServer((request, response) => {
    response.setHeader('content-type', contentType);
    response.end(request.url === '/' ? page : image);
  });
  return user.api.get('/link-card').query({ url });
}

it('reads the Open Graph title, description and image', async () => {
  const page = `<title>Site</title>
    <meta property="og:title" content="Trains &amp; <b>boats</b>">
    <meta content='It is "back"' property='og:description'>
    <meta property="og:image" content="cover.webp">`;

  const { body } = await getLinkCard(page, { image: await createImage(40, 20).webp().toBuffer() });

  expect(body).toMatchObject({
    title: 'Trains & <b>boats</b>',
    description: 'It is "back"',
    thumbnailUrl: expect.stringMatching(/^data:image\/jpeg;base64,/),
  });
});

it("falls back to the page's title and description", async () => {
  const { body } = await getLinkCard(
    '<TITLE>\n  Café 🦊\n</TITLE><meta name=description content="Menu">',
  );

  expect(body).toMatchObject({ title: 'Café 🦊', description: 'Menu' });
});

it('decodes a page in a legacy charset', async () => {
  const page = Buffer.from('<meta charset="Shift_JIS"><title>\x94\x4c</title>', 'latin1');

  expect((await getLinkCard(page)).body.title).toBe('猫');
});

it('reads the start of a page that exceeds the response limit', async () => {
  const { body } = await getLinkCard(`<title>Long</title>${'<div>'.repeat(3_000_000)}`);

  expect(body.title).toBe('Long');
});

it('omits an image that is not a bitmap', async () => {
  const image = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  const { body } = await getLinkCard(
    '<title>Logo</title><meta property="og:image" content="/a.png">',
    { image },
  );

  expect(body).toEqual({ type: 'link', uri: expect.any(String), title: 'Logo', description: '' });
});

it('refuses a file that is not a page', async () => {
  expectError(
    await getLinkCard('%PDF', { contentType: 'application/pdf' }),
    422,
    'LINK_CARD_UNAVAILABLE',
  );
});

it('refuses a URL that is not HTTP', async () => {
  expectError(
    await user.api.get('/link-card').query({ url: 'javascript:void(0)' }),
    400,
    'INVALID_REQUEST',
  );
});

it('sends no request to a private address with the production transport', async () => {
  const handleRequest = vi.fn();
  const { url } = await startLoopbackServer(handleRequest);
  await restartBackend({ transport: fetchPublicAddress });
  onTestFinished(() => restartBackend({ transport: fetchLoopbackAddress }));

  const response = await user.api.get('/link-card').query({ url });

  expectError(response, 422, 'LINK_CARD_UNAVAILABLE');
  expect(handleRequest).not.toHaveBeenCalled();
});
