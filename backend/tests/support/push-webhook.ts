import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';

import { startLoopbackServer } from './loopback-server.js';

/**
 * Starts a webhook for the current test; pass its `environment` to `restartBackend`. It answers
 * with `status`, which a test may change. `alerts` holds the payloads that it has accepted.
 */
export async function startPushWebhook() {
  const webhook = { status: 204, requests: [], alerts: [] };
  const { url } = await startLoopbackServer(async (request, response) => {
    const payload = await json(request);
    webhook.requests.push({ headers: request.headers, payload });
    if (webhook.status < 300) webhook.alerts.push(payload);
    response.writeHead(webhook.status).end();
  });
  webhook.environment = { PUSH_WEBHOOK_URL: url, PUSH_WEBHOOK_SECRET: randomUUID() };
  return webhook;
}

export async function registerPush({ api }, categories, deviceToken = randomUUID()) {
  await api
    .put('/push/registration')
    .send({ deviceToken, platform: 'ios', categories })
    .expect(204);
  return deviceToken;
}
