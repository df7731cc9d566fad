import type { Transport } from '../src/network/guarded-fetch.js';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export const fetchLoopbackAddress: Transport = async (url, init) => {
  const { hostname } = new URL(url);
  if (!LOOPBACK_HOSTS.includes(hostname)) throw new Error(`${hostname} is not a loopback host`);
  return fetch(url, init);
};
