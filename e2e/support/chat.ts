import type { Page } from '@playwright/test';

import { NETWORK_URL } from './environment';
import { createUser, followUser } from './network';
import type { TestUser } from './network';

const CHAT_SERVICE = 'did:web:api.bsky.chat#bsky_chat';

/** Calls the chat service directly, as the user's other Bluesky app does. */
export async function callChat(user: TestUser, method: string, body?: object) {
  const response = await fetch(`${NETWORK_URL}/xrpc/chat.bsky.${method}`, {
    method: body ? 'POST' : 'GET',
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      Authorization: `Bearer ${user.accessJwt}`,
      'atproto-proxy': CHAT_SERVICE,
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} answered ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

export function sendFromOtherApp(user: TestUser, convoId: string, text: string, fields?: object) {
  return callChat(user, 'convo.sendMessage', { convoId, message: { text, ...fields } });
}

/** Creates Robin Vale and Ash Lindqvist, who follow each other. */
export async function createMutuals() {
  const [robin, ash] = await Promise.all([createUser(), createUser('Ash Lindqvist')]);
  await Promise.all([followUser(robin, ash), followUser(ash, robin)]);
  return { robin, ash };
}

/** Creates a chat in which Ash has sent `texts` to Robin. */
export async function createDirectChat(texts = ['Hello']) {
  const { robin, ash } = await createMutuals();
  const { convo } = await callChat(ash, `convo.getConvoForMembers?members=${robin.did}`);
  for (const text of texts) await sendFromOtherApp(ash, convo.id, text);
  return { robin, ash, convoId: convo.id };
}

/** Creates Ash's group with Robin, and its invite link. */
export async function createGroupWithLink({ requireApproval = false } = {}) {
  const { robin, ash } = await createMutuals();
  const { convo } = await callChat(ash, 'group.createGroup', {
    name: 'Photo walk',
    members: [robin.did],
  });
  const { joinLink } = await callChat(ash, 'group.createJoinLink', {
    convoId: convo.id,
    joinRule: 'anyone',
    requireApproval,
  });
  return { owner: ash, member: robin, convoId: convo.id, code: joinLink.code };
}

export async function createJoinRequest(displayName: string, code: string) {
  await callChat(await createUser(displayName), 'group.requestJoin', { code });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getMessage(page: Page, name: string | RegExp) {
  return page.getByTestId('message-list').getByRole('article', { name });
}

export function getMessageInput(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function openChatList(page: Page) {
  await getButton(page, /^Chats/).click();
}

export async function openChat(page: Page, name: string) {
  await page.getByRole('button', { name: `${name},` }).click();
}

export async function sendMessage(page: Page, text: string) {
  await getMessageInput(page).fill(text);
  await getButton(page, 'Send').click();
}
