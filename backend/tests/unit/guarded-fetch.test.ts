import { gzipSync } from 'node:zlib';

import { describe, expect, it, vi } from 'vitest';

import { createGuardedFetch } from '../../src/network/guarded-fetch.js';
import { fetchPublicAddress } from '../../src/network/public-transport.js';
import { startLoopbackServer } from '../support/loopback-server.js';

const guardedFetch = createGuardedFetch(fetch, 10_000);

function startRedirectServer(location) {
  return startLoopbackServer((_request, response) => response.writeHead(307, { location }).end());
}

function startEchoServer() {
  return startLoopbackServer((request, response) => response.end(JSON.stringify(request.headers)));
}

describe('guarded fetch', () => {
  it('reports the final URL of a redirect', async () => {
    const target = await startEchoServer();
    const source = await startRedirectServer(`${target.url}/page`);

    const response = await guardedFetch(source.url);

    expect(response.url).toBe(`${target.url}/page`);
  });

  it('drops the authorization header on a redirect to another origin', async () => {
    const target = await startEchoServer();
    const source = await startRedirectServer(target.url);

    const response = await guardedFetch(source.url, { headers: { authorization: 'Bearer a' } });

    expect(await response.json()).not.toHaveProperty('authorization');
  });

  it('refuses a redirect from an allowed address to a private one', async () => {
    const target = await startEchoServer();
    const source = await startRedirectServer(target.url);
    const transport = (url, init) =>
      url.origin === source.url ? fetch(url, init) : fetchPublicAddress(url, init);

    const request = createGuardedFetch(transport, 10_000)(source.url, { allowPlainHttp: true });

    await expect(request).rejects.toMatchObject({ code: 'ADDRESS_NOT_ALLOWED' });
  });

  it('does not redirect a request body', async () => {
    const handleRequest = vi.fn();
    const target = await startLoopbackServer(handleRequest);
    const source = await startRedirectServer(target.url);

    const request = guardedFetch(source.url, { method: 'POST', body: 'password' });

    await expect(request).rejects.toThrow('Exceeded 0 redirects');
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('ends a redirect loop', async () => {
    const { url } = await startRedirectServer('/');

    await expect(guardedFetch(url)).rejects.toThrow('Exceeded 5 redirects');
  });

  it('refuses a scheme other than HTTP and HTTPS', async () => {
    await expect(guardedFetch('data:text/plain,a')).rejects.toMatchObject({
      code: 'ADDRESS_NOT_ALLOWED',
    });
  });

  it('limits the decompressed size of a response', async () => {
    const { url } = await startLoopbackServer((_request, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(100_000))),
    );

    const response = await guardedFetch(url, { maxResponseBytes: 1000 });

    await expect(response.text()).rejects.toMatchObject({ code: 'PAYLOAD_TOO_LARGE' });
  });

  it.each([
    ['headers', vi.fn()],
    ['body', (_request, response) => response.write('partial')],
  ])('times out while waiting for the %s', async (_part, handleRequest) => {
    const { url } = await startLoopbackServer(handleRequest);

    const text = guardedFetch(url, { timeoutMs: 100 }).then((response) => response.text());

    await expect(text).rejects.toThrow('Timed out after 100 ms');
  });
});
