import { once } from 'node:events';

import express from 'express';
import getPort from 'get-port';

import type { Environment } from '../src/config/config.js';
import { pushWebhookPayloadSchema } from '../src/modules/push/push.validation.js';
import { LOOPBACK_HOST } from './public-host.js';

/** Starts a push webhook that prints each alert. Returns the variables that point the backend at it. */
export async function startConsolePushWebhook(): Promise<Environment> {
  const app = express().post('/', express.json(), (request, response) => {
    const { title, body, accountDid, deepLink } = pushWebhookPayloadSchema.parse(request.body);
    const tapCommand = `fakePush.tapAlert(${JSON.stringify({ accountDid, deepLink })})`;
    console.log(`Push alert: ${title}: ${body}\n  Tap it from the app's console: ${tapCommand}`);
    response.status(204).end();
  });

  const port = await getPort({ host: LOOPBACK_HOST });
  await once(app.listen(port, LOOPBACK_HOST), 'listening');
  return { PUSH_WEBHOOK_URL: `http://${LOOPBACK_HOST}:${port}`, PUSH_WEBHOOK_SECRET: 'unchecked' };
}
