import { disconnectBackend, reconnectBackend, signIn, submitSignInForm } from './support/app';
import {
  createDirectChat,
  createGroupWithLink,
  createJoinRequest,
  createMutuals,
  getButton,
  getMessage,
  getMessageInput,
  openChat,
  openChatList,
  sendMessage,
} from './support/chat';
import { NETWORK_URL, TABLET } from './support/environment';
import { controlNetwork, createPost, createUser, postJson } from './support/network';
import { expect, test } from './support/test';

test(
  'an invite link shows a preview, and Join opens the chat',
  { tag: '@acceptance' },
  async ({ page }) => {
    const { code } = await createGroupWithLink();
    await signIn(page, await createUser());

    await page.goto(`/chat/${code}`);
    await expect(page.getByRole('heading', { name: 'Photo walk' })).toBeVisible();
    await expect(page.getByText('2 members')).toBeVisible();
    await getButton(page, 'Join').click();

    await expect(page.getByText('You joined with an invite link')).toBeVisible();
    await expect(getMessageInput(page)).toBeVisible();
  },
);

test('an owner approves a join request', async ({ page }) => {
  const { owner, code } = await createGroupWithLink({ requireApproval: true });
  await createJoinRequest('Joy', code);
  await signIn(page, owner);
  await openChatList(page);
  await openChat(page, 'Photo walk');

  await getButton(page, '1 join request').click();
  await getButton(page, 'Approve Joy').click();

  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Photo walk 3 members')).toBeVisible();
});

test('on a tablet, picking a chat asks before it replaces a new group', async ({ openDevice }) => {
  const page = await openDevice(TABLET);
  await signIn(page, (await createDirectChat()).robin);
  await openChatList(page);
  await getButton(page, 'New chat').click();
  await getButton(page, 'New group').click();
  await page.getByLabel('Group name').fill('Hut crew');

  await openChat(page, 'Ash Lindqvist, 1 unread message');
  await getButton(page, 'Discard').click();

  await expect(getMessage(page, 'Hello')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Pick a chat')).toBeVisible();
});

test('two accounts exchange messages and reactions live', async ({ page, openDevice }) => {
  const { robin, ash } = await createMutuals();
  const ashPage = await openDevice();
  await Promise.all([signIn(page, robin), signIn(ashPage, ash)]);
  await page.goto(`/profile/${ash.did}`);
  await getButton(page, /^Message/).click();

  await sendMessage(page, 'Are you walking on Saturday?');
  await getButton(ashPage, 'Chats, 1 unread').click();
  await openChat(ashPage, 'Robin Vale');
  await getMessage(ashPage, 'Are you walking').click();
  await ashPage.getByRole('checkbox', { name: 'React with 👍' }).click();
  await sendMessage(ashPage, 'I am');

  await expect(getMessage(page, 'Are you walking on Saturday?, 1 👍 reaction')).toBeVisible();
  await expect(getMessage(page, 'Ash Lindqvist, I am')).toBeVisible();
});

test('a tapped alert opens its chat', async ({ page }) => {
  const { robin, convoId } = await createDirectChat(['Are you up?']);
  const alert = { accountDid: robin.did, deepLink: `dogear://messages/${convoId}` };
  await signIn(page, robin);

  await page.evaluate(`fakePush.tapAlert(${JSON.stringify(alert)})`);

  await expect(getMessage(page, 'Are you up?')).toBeVisible();
});

test('a message that failed offline survives a restart and is sent on Retry', async ({ page }) => {
  const { robin } = await createDirectChat();
  await signIn(page, robin);
  await getButton(page, 'Chats, 1 unread').click();
  await disconnectBackend(page);
  await page.reload();
  await openChat(page, 'Ash Lindqvist');
  await sendMessage(page, 'From the tunnel');
  await expect(getButton(page, /Retry/)).toBeVisible();

  await reconnectBackend(page);
  await page.reload();
  await getButton(page, /Retry/).click();

  await expect(getMessage(page, /^You, From the tunnel, \d/)).toBeVisible();
});

test('a message whose response was lost shows once', async ({ page }) => {
  const { robin, convoId } = await createDirectChat();
  const method = 'chat.bsky.convo.sendMessage';
  await controlNetwork('addFault', { type: 'lostResponse', method, did: robin.did });
  await signIn(page, robin);
  await page.goto(`/messages/${convoId}`);

  await sendMessage(page, 'Only once');

  await expect(getMessage(page, /^You, Only once, \d/)).toBeVisible();
  await expect(getMessage(page, 'Only once')).toHaveCount(1);
  expect(await controlNetwork('countRequests', { method, did: robin.did })).toEqual({ count: 1 });
});

test('a shared post and unsent text stay in the input until they are sent', async ({ page }) => {
  const { robin, ash } = await createDirectChat();
  await createPost(ash, 'A map worth sharing');
  await signIn(page, robin);
  await getButton(page, 'Share').click();
  await getButton(page, 'Send in a chat').click();
  await page.getByRole('button', { name: 'Ash Lindqvist, 1 unread' }).click();
  await getMessageInput(page).fill('This one');

  await page.reload();
  await getButton(page, 'Send').click();

  await expect(getMessage(page, /^You, This one, .*A map worth sharing/)).toBeVisible();
});

test('a long chat opens at its end and loads older history on scroll', async ({ page }) => {
  const { robin } = await createDirectChat(
    Array.from({ length: 120 }, (_, index) => `Line ${index}`),
  );
  await signIn(page, robin);
  await openChatList(page);
  await openChat(page, 'Ash Lindqvist');
  await expect(getMessage(page, 'Line 119,')).toBeInViewport();

  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getMessage(page, 'Line 0,')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await sendMessage(page, 'Back to the end');
  await expect(getMessage(page, 'Back to the end')).toBeInViewport();
});

test('an owner creates and manages a group, which a member accepts', async ({
  page,
  openDevice,
}) => {
  const { robin, ash } = await createMutuals();
  const ashPage = await openDevice();
  await Promise.all([signIn(page, robin), signIn(ashPage, ash)]);

  await test.step('create', async () => {
    await openChatList(page);
    await getButton(page, 'New chat').click();
    await getButton(page, 'New group').click();
    await page.getByLabel('Group name').fill('Hut crew');
    await page.getByRole('checkbox', { name: 'Ash Lindqvist' }).click();
    await getButton(page, 'Create').click();
    await getButton(page, 'Hut crew 2 members').click();
  });

  await test.step('accept', async () => {
    await openChatList(ashPage);
    await getButton(ashPage, /^Requests/).click();
    await openChat(ashPage, 'Hut crew');
    await getButton(ashPage, 'Accept').click();
    await expect(getMessageInput(ashPage)).toBeVisible();
  });

  await test.step('rename', async () => {
    await getButton(page, 'Rename group').click();
    await page.getByLabel('Group name').fill('Summit crew');
    await getButton(page, 'Save').click();
    await expect(getButton(ashPage, 'Summit crew 2 members')).toBeVisible();
  });

  await test.step('create and turn off the invite link', async () => {
    await getButton(page, /^Create invite link/).click();
    await expect(page.getByText('bsky.app/chat/')).toBeVisible();
    await getButton(page, 'Turn off link').click();
    await getButton(page, 'Turn off').click();
    await expect(getButton(page, /^Create invite link/)).toBeVisible();
  });

  await test.step('remove the member', async () => {
    await getButton(page, 'Remove Ash Lindqvist').click();
    await getButton(page, 'Remove').click();
    await expect(ashPage.getByText("This chat isn't available")).toBeVisible();
  });

  await test.step('add the member again, who declines', async () => {
    await getButton(page, 'Add members').click();
    await page.getByRole('checkbox', { name: 'Ash Lindqvist' }).click();
    await getButton(page, 'Add').click();
    await expect(page.getByText('2 of 100')).toBeVisible();
    await getButton(ashPage, 'Decline').click();
    await ashPage.getByRole('dialog').getByRole('button', { name: 'Decline' }).click();
    await expect(ashPage.getByText('No requests')).toBeVisible();
  });
});

test('an app password without direct messages leads to signing in with another', async ({
  page,
}) => {
  const { robin } = await createDirectChat();
  const { password } = await postJson(
    `${NETWORK_URL}/xrpc/com.atproto.server.createAppPassword`,
    { name: 'limited', privileged: false },
    robin.accessJwt,
  );
  await signIn(page, { ...robin, password });
  await openChatList(page);
  await expect(page.getByText('Chats need another app password')).toBeVisible();

  await getButton(page, 'Sign in with the new password').click();
  await submitSignInForm(page, robin);
  await openChatList(page);
  await openChat(page, 'Ash Lindqvist');
  await sendMessage(page, 'It works now');

  await expect(getMessage(page, /^You, It works now, \d/)).toBeVisible();
});
