import path from 'node:path';

import type { DidString } from '@atproto/lex';
import { api } from '@bsky/sdk';
import type { LevelWithSilent } from 'pino';
import { z } from 'zod';

import { didSchema } from '../shared/common.validation.js';

export interface NetworkSettings {
  plcUrl: string;
  defaultServiceUrl: string;
  publicAppViewUrl: string;
  appViewDid: DidString;
  labelerDid: DidString;
  chatDid: DidString;
  videoServiceUrl: string;
  videoServiceDid: DidString;
}

export interface Config {
  /** Undefined listens on every interface. */
  host: string | undefined;
  port: number;
  /** The address at which users reach this server, without a trailing slash. */
  publicUrl: string;
  /** An absolute path. */
  dataDirectory: string;
  trustedProxyCount: number;
  logLevel: LevelWithSilent;
  tokenSecret: string;
  encryptionSecret: string;
  pushWebhook: { url: string; secret: string } | undefined;
  /** Requests per minute. */
  rateLimits: { account: number; anonymous: number; failedSignIn: number };
  networkTimeoutMs: number;
  network: NetworkSettings;
}

export type Environment = Record<string, string | undefined>;

const MIN_SECRET_LENGTH = 32;

const secretSchema = z.string().min(MIN_SECRET_LENGTH);
const urlSchema = z.url({ protocol: /^https?$/ });
const baseUrlSchema = urlSchema.transform((url) => url.replace(/\/$/, ''));
const positiveIntegerSchema = z.coerce.number().int().positive();

const environmentSchema = z
  .object({
    TOKEN_SECRET: secretSchema,
    ENCRYPTION_SECRET: secretSchema,
    PUBLIC_URL: baseUrlSchema,
    TRUST_PROXY: z.coerce.number('Expected the number of reverse proxies, or 0').int().min(0),
    HOST: z.string().optional(),
    PORT: positiveIntegerSchema.max(65_535).default(4000),
    DATA_DIRECTORY: z.string().default('.data/production'),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    PUSH_WEBHOOK_URL: urlSchema.optional(),
    PUSH_WEBHOOK_SECRET: z.string().optional(),
    ACCOUNT_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(600),
    ANONYMOUS_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(600),
    FAILED_SIGN_INS_PER_MINUTE: positiveIntegerSchema.default(10),
    NETWORK_TIMEOUT_MS: positiveIntegerSchema.default(15_000),
    DEFAULT_SERVICE_URL: baseUrlSchema.default('https://bsky.social'),
    PLC_URL: baseUrlSchema.default('https://plc.directory'),
    PUBLIC_APP_VIEW_URL: baseUrlSchema.default(api.app.urlPublic),
    APP_VIEW_DID: didSchema.default(api.app.did),
    LABELER_DID: didSchema.default(api.moderation.did),
    CHAT_DID: didSchema.default(api.chat.did),
    VIDEO_SERVICE_URL: baseUrlSchema.default('https://video.bsky.app'),
    VIDEO_SERVICE_DID: didSchema.default('did:web:video.bsky.app'),
  })
  .refine(
    (variables) => Boolean(variables.PUSH_WEBHOOK_URL) === Boolean(variables.PUSH_WEBHOOK_SECRET),
    'PUSH_WEBHOOK_URL and PUSH_WEBHOOK_SECRET must be set together',
  );

export function omitEmptyVariables(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
}

/** Throws an error that names every missing or invalid variable. An empty variable is unset. */
export function parseConfig(environment: Environment): Config {
  const result = environmentSchema.safeParse(omitEmptyVariables(environment));
  if (!result.success) {
    throw new Error(`Invalid configuration (see .env.example):\n${z.prettifyError(result.error)}`);
  }

  const variables = result.data;
  const { PUSH_WEBHOOK_URL: url, PUSH_WEBHOOK_SECRET: secret } = variables;
  return {
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    dataDirectory: path.resolve(variables.DATA_DIRECTORY),
    trustedProxyCount: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    tokenSecret: variables.TOKEN_SECRET,
    encryptionSecret: variables.ENCRYPTION_SECRET,
    pushWebhook: url && secret ? { url, secret } : undefined,
    rateLimits: {
      account: variables.ACCOUNT_REQUESTS_PER_MINUTE,
      anonymous: variables.ANONYMOUS_REQUESTS_PER_MINUTE,
      failedSignIn: variables.FAILED_SIGN_INS_PER_MINUTE,
    },
    networkTimeoutMs: variables.NETWORK_TIMEOUT_MS,
    network: {
      plcUrl: variables.PLC_URL,
      defaultServiceUrl: variables.DEFAULT_SERVICE_URL,
      publicAppViewUrl: variables.PUBLIC_APP_VIEW_URL,
      appViewDid: variables.APP_VIEW_DID,
      labelerDid: variables.LABELER_DID,
      chatDid: variables.CHAT_DID,
      videoServiceUrl: variables.VIDEO_SERVICE_URL,
      videoServiceDid: variables.VIDEO_SERVICE_DID,
    },
  };
}
