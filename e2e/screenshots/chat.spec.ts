import { captureScreen, failRequests, signInForCapture, stallRequests } from './capture';
import { captureWithText } from './captureWithText';
import { disconnectBackend, jonas, maya, noChatUser } from '../support/app';
import {
  createGroupWithLink,
  createJoinRequest,
  getButton,
  getMessage,
  getMessageInput,
  openChat,
  openChatList,
  sendFromOtherApp,
  sendMessage,
} from '../support/chat';
import { createUser } from '../support/network';
import { expect, test } from '../support/test';

// The seed is shared, so its chats must stay unread.
test.beforeEach(({ page }) => stallRequests(page, '/conversations/*/read'));

test('chats', async ({ page }) => {
  await signInForCapture(page, maya);
  await openChatList(page);
  await captureWithText(page, '1 person wants to chat', 'chats');

  await getButton(page, /^Requests/).click();
  await captureWithText(page, 'Callum Reid', 'chat-requests');
  await openChat(page, 'Callum Reid');
  await captureWithText(page, 'trade orders', 'chat-request');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await openChat(page, 'Inês Costa');
  await captureWithText(page, 'sleeper tickets', 'chat-direct');
  await getButton(page, 'Chat options').click();
  await captureWithText(page, 'Leave chat', 'chat-options');

  await page.goto('/chats');
  await openChat(page, 'Priya Raman');
  await getMessageInput(page).fill('One more thing about the contour lines. '.repeat(26));
  await captureWithText(page, 'Sending the proofs', 'chat-too-long');
  await getButton(page, 'Back').click();

  await getButton(page, 'New chat').click();
  await expect(getButton(page, /, @/).first()).toBeVisible();
  await captureScreen(page, 'chat-new');
  await getButton(page, 'New group').click();
  await page.getByLabel('Group name').fill('Sunday sketching');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'chat-new-group');
});

test('group chat', async ({ page }) => {
  await signInForCapture(page, maya);
  await getButton(page, 'Share').first().click();
  await getButton(page, 'Send in a chat').click();
  await captureWithText(page, 'Ridge walkers', 'chat-send-post');
  await openChat(page, 'Ridge walkers');
  await captureWithText(page, 'Hut is booked', 'chat-attached-post');
  await getButton(page, 'Remove post').click();
  await captureScreen(page, 'chat-group');

  await getMessage(page, 'Hut is booked').click();
  await captureWithText(page, 'Delete for me', 'chat-message-menu');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Ridge walkers 6 members').click();
  await expect(page.getByText('Owner')).toBeVisible();
  await captureScreen(page, 'chat-group-details');
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await sendMessage(page, 'I’ll bring breakfast');
  await captureWithText(page, 'Retry', 'chat-offline');
});

test('group owner', async ({ page }) => {
  const { owner, member, convoId, code } = await createGroupWithLink({ requireApproval: true });
  await createJoinRequest('Joy Adeyemi', code);
  await createJoinRequest('Wilhelmina Featherstonehaugh-Okonkwo', code);
  const { id: messageId } = await sendFromOtherApp(owner, convoId, 'Where shall we meet?');
  await sendFromOtherApp(member, convoId, 'At the old harbour', { replyTo: { messageId } });
  await signInForCapture(page, owner);
  await openChatList(page);
  await openChat(page, 'Photo walk');
  await captureWithText(page, 'Replying to', 'chat-reply');

  await getButton(page, '2 join requests').click();
  await captureWithText(page, 'Joy Adeyemi', 'chat-join-requests');
  await getButton(page, /^Approve Joy/).click();
  await expect(getButton(page, /^Approve Joy/)).toBeHidden();
  await getButton(page, /^Decline Wilhelmina/).click();
  await captureWithText(page, 'Nobody is waiting', 'chat-join-requests-empty');
  await getButton(page, 'Back').click();

  await getButton(page, 'Photo walk 3 members').click();
  await getButton(page, 'Rename group').click();
  await captureWithText(page, 'Group name', 'chat-rename-group');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add members').click();
  await captureWithText(page, 'Search to find anyone else', 'chat-add-members');

  await page.goto(`/messages/direct?did=${member.did}`);
  await captureWithText(page, 'Say hello', 'chat-empty');
  await getButton(page, 'Chat options').click();
  await getButton(page, /^Block/).click();
  await getButton(page, 'Block').click();
  await captureWithText(page, 'You have blocked', 'chat-blocked');
});

test('chats, other states', async ({ page }) => {
  await stallRequests(page, '/conversations?*');
  await signInForCapture(page, maya);
  await openChatList(page);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, 'chats-loading');

  await failRequests(page, '/conversations?*');
  await page.reload();
  await captureWithText(page, 'Try again', 'chats-error');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await stallRequests(page, '/conversations/*/messages');
  await openChat(page, 'Ridge walkers');
  await captureWithText(page, '6 members', 'chat-loading');
  await getButton(page, 'Back').click();
  await failRequests(page, '/conversations/*/messages');
  await openChat(page, 'Inês Costa');
  await captureWithText(page, 'Try again', 'chat-error');

  await disconnectBackend(page);
  await page.goto('/chats');
  await captureWithText(page, 'Offline', 'chats-offline');
});

test('chats, new account', async ({ page }) => {
  const [user, stranger] = await Promise.all([createUser(), createUser()]);
  await signInForCapture(page, user);
  await openChatList(page);
  await captureWithText(page, 'No chats yet', 'chats-empty');

  await page.goto(`/messages/direct?did=${stranger.did}`);
  await captureWithText(page, "can't be messaged", 'chat-unavailable');

  await page.goto('/chat/slowreads');
  await getButton(page, 'Ask to join').click();
  await captureWithText(page, 'Waiting for approval', 'invite-pending');
});

test('invite', async ({ page }) => {
  await signInForCapture(page, maya);
  await page.goto('/chat/winterwalk');
  await captureWithText(page, '14 members', 'invite');

  await page.goto('/chat/ridgewalk');
  await captureWithText(page, 'already a member', 'invite-member');

  await page.goto('/chat/printswap');
  await getButton(page, 'Join').click();
  await captureWithText(page, 'This invite is no longer valid.', 'invite-invalid');
});

test('invite, follow required', async ({ page }) => {
  await signInForCapture(page, jonas);
  await page.goto('/chat/lettering');
  await captureWithText(page, 'the owner follows', 'invite-follow-required');
});

test('chats, no access', async ({ page }) => {
  await signInForCapture(page, noChatUser);
  await openChatList(page);
  await captureWithText(page, 'another app password', 'chats-no-access');
});
