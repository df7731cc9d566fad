import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';

import ipaddr from 'ipaddr.js';
import { Agent, fetch } from 'undici';

import { HttpError } from '../shared/errors/http-error.js';
import type { TransportInit } from './guarded-fetch.js';

const GLOBAL_UNICAST_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(address: string): boolean {
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress.range() !== 'unicast') return false;
  return parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_UNICAST_IPV6_RANGE);
}

function createPrivateAddressError(): HttpError {
  return new HttpError(400, 'ADDRESS_NOT_ALLOWED', 'The host has a non-public IP address');
}

/** Checks the addresses that the socket will use, so a second DNS answer cannot differ. */
const lookUpPublicAddress: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, options, (error, result, family) => {
    if (error) {
      callback(error, []);
      return;
    }
    const addresses = Array.isArray(result) ? result.map(({ address }) => address) : [result];
    callback(addresses.every(isPublicAddress) ? null : createPrivateAddressError(), result, family);
  });
};

const publicAgent = new Agent({ connect: { lookup: lookUpPublicAddress } });

/** The production transport: public addresses only, and HTTPS unless `allowPlainHttp` is set. */
export async function fetchPublicAddress(url: URL, init: TransportInit): Promise<Response> {
  if (url.protocol !== 'https:' && !init.allowPlainHttp) {
    throw new HttpError(400, 'ADDRESS_NOT_ALLOWED', 'The URL must use HTTPS');
  }

  // A socket makes no lookup for an IP literal.
  const hostname = url.hostname.replace(/^\[(.*)\]$/, '$1');
  if (ipaddr.isValid(hostname) && !isPublicAddress(hostname)) throw createPrivateAddressError();

  return fetchWithAgent(publicAgent, url, init);
}

export async function fetchWithAgent(
  dispatcher: Agent,
  url: URL,
  init: TransportInit,
): Promise<Response> {
  const { method, body, signal } = init;
  // The undici package does not recognize Node's own FormData, and would send it as a string.
  if (body instanceof FormData) throw new TypeError('body must not be a FormData');
  const headers = Object.fromEntries(new Headers(init.headers));
  return fetch(url, {
    method,
    headers,
    body,
    signal,
    dispatcher,
    duplex: 'half',
    // Without both options, fetch keeps a copy of the whole body in case it must send it again.
    ...(body ? { redirect: 'error', window: null } : { redirect: 'manual' }),
  });
}
