import { expect, it } from 'vitest';

import {
  buildSendRequest,
  connectChat,
  createDirectChat,
  createGroupChat,
  sendFromOtherApp,
} from '../support/chat.js';
import { registerPush, startPushWebhook } from '../support/push-webhook.js';
import { restartBackend } from '../support/test-backend.js';
import { recordEvents } from '../support/test-socket.js';

async function enablePush(user, categories = ['message']) {
  const webhook = await startPushWebhook();
  await restartBackend({ environment: webhook.environment });
  const socket = await connectChat(user);
  await registerPush(user, categories);
  return { webhook, socket };
}

async function sendMessage(sender, convoId, text) {
  await (await connectChat(sender)).emitWithAck('message.send', buildSendRequest(convoId, text));
}

/** Polls never overlap, so the arrival of a second message shows that the first one's has ended. */
async function deliverTwoMessages(sender, convoId, recipientSocket) {
  const events = recordEvents(recipientSocket, 'message.new');
  await sendMessage(sender, convoId, 'One');
  await expect.poll(() => events).toHaveLength(1);
  await sendMessage(sender, convoId, 'Two');
  await expect.poll(() => events).toHaveLength(2);
}

function listBodies(webhook) {
  return webhook.alerts.map(({ body }) => body);
}

it('alerts a closed app once per message, across a restart', async () => {
  const { sender, recipient, convoId } = await createDirectChat();
  const { webhook, socket } = await enablePush(recipient);
  socket.disconnect();

  await sendMessage(sender, convoId, 'Before');
  await expect.poll(() => webhook.alerts).toHaveLength(1);
  await sendFromOtherApp(sender, convoId, 'During');
  await restartBackend({ environment: webhook.environment });

  await expect.poll(() => listBodies(webhook)).toEqual(['Before', 'During']);
});

it('names the sender and leads to the chat', async () => {
  const { sender, recipient, convoId } = await createDirectChat();
  const { webhook } = await enablePush(recipient);

  await sendMessage(sender, convoId, 'Hello');

  await expect
    .poll(() => webhook.alerts)
    .toMatchObject([{ title: 'Robin Vale', deepLink: `dogear://messages/${convoId}` }]);
});

it("keeps a request's text out of the alert", async () => {
  const { owner, member, convoId } = await createGroupChat();
  const { webhook } = await enablePush(member);

  await sendMessage(owner, convoId, 'Unsolicited');

  await expect.poll(() => listBodies(webhook)).toEqual(['New chat request']);
});

it('sends no alert for a muted chat', async () => {
  const { sender, recipient, convoId } = await createDirectChat();
  const { webhook, socket } = await enablePush(recipient);
  await recipient.api.put(`/conversations/${convoId}/mute`).expect(200);

  await deliverTwoMessages(sender, convoId, socket);

  expect(webhook.alerts).toEqual([]);
});

it('sends no alert for the open chat', async () => {
  const { sender, recipient, convoId } = await createDirectChat();
  const { webhook, socket } = await enablePush(recipient);
  await socket.emitWithAck('convo.open', { convoId });

  await deliverTwoMessages(sender, convoId, socket);

  expect(webhook.alerts).toEqual([]);
});

it('sends no alert while only other categories are on', async () => {
  const { sender, recipient, convoId } = await createDirectChat();
  const { webhook, socket } = await enablePush(recipient, ['like']);

  await deliverTwoMessages(sender, convoId, socket);

  expect(webhook.alerts).toEqual([]);
});

it('delivers an alert at the next poll after the webhook was down', async () => {
  const { sender, recipient, convoId } = await createDirectChat();
  const { webhook } = await enablePush(recipient);
  webhook.status = 503;
  await sendMessage(sender, convoId, 'One');
  await expect.poll(() => webhook.requests.length).toBeGreaterThanOrEqual(3);

  webhook.status = 204;
  await sendMessage(sender, convoId, 'Two');

  await expect.poll(() => listBodies(webhook)).toEqual(['One', 'Two']);
});
