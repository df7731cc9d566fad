import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

export const LOOPBACK_HOST = '127.0.0.1';
const WILDCARD_HOSTS = ['0.0.0.0', '::'];

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Returns the URL host at which a device reaches a server that listens on `listenHost`. */
export function getPublicHost(listenHost = '0.0.0.0'): string {
  if (WILDCARD_HOSTS.includes(listenHost)) return findLanAddress() ?? LOOPBACK_HOST;
  return isIPv6(listenHost) ? `[${listenHost}]` : listenHost;
}
