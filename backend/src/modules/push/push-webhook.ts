import pRetry from 'p-retry';

import type { Config } from '../../config/config.js';
import type { PushWebhookPayload } from './push.validation.js';

const ATTEMPT_TIMEOUT_MS = 4000;
const RETRY_OPTIONS = { retries: 2, minTimeout: 500, factor: 2 };
/** The webhook refuses the payload itself, so repeating it cannot succeed. */
const REFUSAL_STATUSES = new Set([400, 413, 422]);
const TOKEN_EXPIRED_STATUS = 410;

export type PushWebhook = NonNullable<Config['pushWebhook']>;

type WebhookOutcome = 'accepted' | 'refused' | 'tokenExpired';

async function postPayload(
  { url, secret }: PushWebhook,
  payload: PushWebhookPayload,
): Promise<WebhookOutcome> {
  // Not the guarded fetch: the operator chooses this address, and it is often a private one.
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
    body: JSON.stringify(payload),
    redirect: 'error',
    signal: AbortSignal.timeout(ATTEMPT_TIMEOUT_MS),
  });
  await response.body?.cancel();

  if (response.ok) return 'accepted';
  if (response.status === TOKEN_EXPIRED_STATUS) return 'tokenExpired';
  if (REFUSAL_STATUSES.has(response.status)) return 'refused';
  throw new Error(`The push webhook answered ${response.status}`);
}

/** Rejects when every attempt has failed in a way that a later one might not. */
export function postToWebhook(
  webhook: PushWebhook,
  payload: PushWebhookPayload,
): Promise<WebhookOutcome> {
  return pRetry(() => postPayload(webhook, payload), RETRY_OPTIONS);
}
