import ipaddr from 'ipaddr.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createGuardedFetch } from '../../src/network/guarded-fetch.js';
import { fetchPublicAddress, isPublicAddress } from '../../src/network/public-transport.js';
import { startLoopbackServer } from '../support/loopback-server.js';

const productionFetch = createGuardedFetch(fetchPublicAddress, 5000);

describe('isPublicAddress', () => {
  it.each(['93.184.215.14', '2606:2800:21f:cb07::1'])('accepts %s', (address) => {
    expect(isPublicAddress(address)).toBe(true);
  });

  it.each([
    '0.0.0.0',
    '127.0.0.1',
    '10.1.2.3',
    '172.16.0.1',
    '192.168.1.1',
    '169.254.1.1',
    '100.64.0.1',
    '::1',
    'fe80::1',
    'fd00::1',
    '::ffff:10.1.2.3',
    '::a01:203',
    '64:ff9b::a01:203',
  ])('rejects %s', (address) => {
    expect(isPublicAddress(address)).toBe(false);
  });
});

describe('fetchPublicAddress', () => {
  it.each([
    ['a string', 'data'],
    ['bytes', Buffer.from('data')],
    ['a Blob', new Blob(['data'])],
    ['a stream', new Blob(['data']).stream()],
  ])('sends %s to a host whose address is public', async (_type, body) => {
    const { port } = await startLoopbackServer((request, response) => request.pipe(response));
    const parseAddress = vi.spyOn(ipaddr, 'process').mockReturnValue(ipaddr.parse('93.184.215.14'));
    onTestFinished(() => parseAddress.mockRestore());

    const response = await productionFetch(`http://localhost:${port}`, {
      method: 'POST',
      body,
      allowPlainHttp: true,
    });

    expect(await response.text()).toBe('data');
  });

  it.each([
    ['https://127.0.0.1', false, 'non-public'],
    ['https://localhost', false, 'non-public'],
    ['https://[::ffff:127.0.0.1]', false, 'non-public'],
    ['http://localhost', true, 'non-public'],
    ['http://localhost', false, 'HTTPS'],
  ])(
    'refuses %s with allowPlainHttp %s before connecting',
    async (origin, allowPlainHttp, reason) => {
      const { server, port } = await startLoopbackServer();
      const onConnection = vi.fn();
      server.on('connection', onConnection);

      const request = productionFetch(`${origin}:${port}`, { allowPlainHttp });

      await expect(request).rejects.toMatchObject({
        code: 'ADDRESS_NOT_ALLOWED',
        message: expect.stringContaining(reason),
      });
      expect(onConnection).not.toHaveBeenCalled();
    },
  );
});
