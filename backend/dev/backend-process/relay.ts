import type { RequestListener } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { Agent } from 'undici';

import type { Transport } from '../../src/network/guarded-fetch.js';
import { fetchWithAgent } from '../../src/network/public-transport.js';

const FORWARDED_HEADER_PATTERN = /^(accept|accept-language|atproto-.+|authorization|content-type)$/;

/** Sends every request to the relay at `relayUrl`, whatever its address. */
export function createRelayTransport(relayUrl: string): Transport {
  const agent = new Agent();
  return (url, init) =>
    fetchWithAgent(agent, new URL(encodeURIComponent(url.href), relayUrl), init);
}

/** Answers the requests of a relay transport with `transport`. */
export function createRelayListener(transport: Transport): RequestListener {
  return (request, response) => {
    async function relayRequest(): Promise<void> {
      const { method, url: path = '' } = request;
      const headers = Object.entries(request.headers)
        .filter(([name]) => FORWARDED_HEADER_PATTERN.test(name))
        .map(([name, value]) => [name, String(value)]);
      const requestBody = await buffer(request);

      const result = await transport(new URL(decodeURIComponent(path.slice(1))), {
        method,
        headers,
        body: requestBody.length > 0 ? requestBody : undefined,
      });
      const responseBody = Buffer.from(await result.arrayBuffer());
      response.writeHead(result.status, Object.fromEntries(result.headers)).end(responseBody);
    }

    relayRequest().catch(() => response.destroy());
  };
}
