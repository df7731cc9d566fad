import type { Environment, NetworkSettings } from '../src/config/config.js';
import { buildNetworkEnvironment } from './network-environment.js';
import { LOOPBACK_HOST } from './public-host.js';

/** Test suites share one address and a few accounts. */
export const RAISED_RATE_LIMITS = {
  ACCOUNT_REQUESTS_PER_MINUTE: '100000',
  ANONYMOUS_REQUESTS_PER_MINUTE: '100000',
  FAILED_SIGN_INS_PER_MINUTE: '100000',
};

interface LoopbackOptions {
  settings: NetworkSettings;
  port: number;
  dataDirectory: string;
}

/** Returns the variables of a backend for tests and the benchmark. */
export function buildLoopbackEnvironment(options: LoopbackOptions): Environment {
  return {
    ...buildNetworkEnvironment(options.settings),
    HOST: LOOPBACK_HOST,
    PORT: String(options.port),
    PUBLIC_URL: `http://${LOOPBACK_HOST}:${options.port}`,
    DATA_DIRECTORY: options.dataDirectory,
    TRUST_PROXY: '0',
    TOKEN_SECRET: 't'.repeat(32),
    ENCRYPTION_SECRET: 'e'.repeat(32),
    ...RAISED_RATE_LIMITS,
  };
}
