import { beforeEach, describe, expect, it } from 'vitest';

import { listPushDevices } from '../../src/modules/push/push-devices.js';
import { PushRegistrationModel } from '../../src/modules/push/push.model.js';
import { expectError } from '../support/expect-error.js';
import { collectAlerts, pollNotifications, startPushScenario } from '../support/push-scenario.js';
import { registerPush } from '../support/push-webhook.js';
import { createLike, createReply } from '../support/records.js';
import { getTestAppContext, restartBackend } from '../support/test-backend.js';
import { createTestUser, signIn } from '../support/test-user.js';

let webhook;
let user;
let sender;
let post;

beforeEach(async () => {
  ({ webhook, user, sender, post } = await startPushScenario());
});

describe('push delivery', () => {
  it('presents the secret as a bearer token', async () => {
    await collectAlerts(webhook, user);

    const { PUSH_WEBHOOK_SECRET: secret } = webhook.environment;
    expect(webhook.requests[0].headers.authorization).toBe(`Bearer ${secret}`);
  });

  it('does not repeat an alert after a restart', async () => {
    await createLike(sender, post);
    await collectAlerts(webhook, user);

    await restartBackend({ environment: webhook.environment });

    expect(await collectAlerts(webhook, user)).toHaveLength(1);
  });

  it('sends an alert once after the webhook recovers', async () => {
    webhook.status = 503;
    await createLike(sender, post);
    await pollNotifications(user);
    await expect.poll(() => webhook.requests.length).toBeGreaterThanOrEqual(3);

    webhook.status = 204;

    expect(await collectAlerts(webhook, user)).toHaveLength(1);
  });

  it('shortens a long text to fit a push payload', async () => {
    await createReply(sender, '👨‍👩‍👧‍👦'.repeat(120), post);

    const [alert] = await collectAlerts(webhook, user);

    expect(alert.body).toBe(`${'👨‍👩‍👧‍👦'.repeat(40)}…`);
  });

  it('sends nothing for what happened before its category was turned on', async () => {
    await registerPush(user, ['follow']);
    await createLike(sender, post);

    await registerPush(user, ['follow', 'like']);

    expect(await collectAlerts(webhook, user)).toEqual([]);
  });
});

describe('push registrations', () => {
  it("keeps each device's categories apart", async () => {
    await registerPush(await signIn(user), ['follow'], 'tablet-token');

    await createLike(sender, post);

    expect(await collectAlerts(webhook, user)).toMatchObject([{ deviceToken: 'phone-token' }]);
  });

  it('alerts a reinstalled app once', async () => {
    await registerPush(await signIn(user), ['like', 'follow'], 'phone-token');

    await createLike(sender, post);

    expect(await collectAlerts(webhook, user)).toHaveLength(1);
  });

  it("is unaffected by another account's registration of the same device", async () => {
    const otherUser = await createTestUser();
    await registerPush(otherUser, ['like'], 'phone-token');
    await otherUser.api.delete('/push/registration').expect(204);

    await createLike(sender, post);

    expect(await collectAlerts(webhook, user)).toMatchObject([{ accountDid: user.did }]);
  });

  it.each(['/push/registration', '/session'])('unregisters on DELETE %s', async (path) => {
    await user.api.delete(path).expect(204);

    expect(listPushDevices(getTestAppContext())).toEqual([]);
    expect(await PushRegistrationModel.count()).toBe(0);
  });

  it('unregisters a device for which the webhook answers 410', async () => {
    webhook.status = 410;

    await createLike(sender, post);
    await pollNotifications(user);

    await expect.poll(() => PushRegistrationModel.count()).toBe(0);
  });

  it('rejects an unknown category', async () => {
    const registration = { deviceToken: 'token', platform: 'ios', categories: ['gift'] };

    expectError(
      await user.api.put('/push/registration').send(registration),
      400,
      'INVALID_REQUEST',
    );
  });
});

describe('a server without a webhook', () => {
  beforeEach(() => restartBackend());

  it('reports push as unavailable', async () => {
    const { body } = await user.api.get('/push/status');

    expect(body).toEqual({ isAvailable: false });
  });

  it('refuses a registration', async () => {
    const registration = { deviceToken: 'token', platform: 'ios', categories: ['like'] };

    expectError(
      await user.api.put('/push/registration').send(registration),
      409,
      'PUSH_UNAVAILABLE',
    );
  });
});
