import { chat } from '@bsky/sdk/lexicons';
import { describe, expect, it } from 'vitest';

import {
  callChat,
  createFollower,
  createGroupChat,
  listConversations,
  listTexts,
} from '../support/chat.js';
import { expectError } from '../support/expect-error.js';
import { fakeNetwork } from '../support/test-backend.js';
import { createTestUser } from '../support/test-user.js';

async function createInvite({ displayName, ...linkSettings } = {}) {
  const { owner, convoId } = await createGroupChat();
  const { joinLink } = await callChat(owner, chat.bsky.group.createJoinLink, {
    convoId,
    joinRule: 'anyone',
    ...linkSettings,
  });
  const invitee = await createTestUser({ displayName });
  return { owner, invitee, convoId, path: `/invites/${joinLink.code}` };
}

describe('a group', () => {
  it('lists its members and marks the owner', async () => {
    const { owner, member, convoId } = await createGroupChat();

    const { body } = await member.api.get(`/groups/${convoId}/members`);

    expect(body.items).toMatchObject([
      { did: owner.did, isOwner: true },
      { did: member.did, isOwner: false },
    ]);
  });

  it('is renamed by its owner', async () => {
    const { owner, convoId } = await createGroupChat();

    const { body } = await owner.api.patch(`/groups/${convoId}`).send({ name: ' Hut crew ' });

    expect(body.name).toBe('Hut crew');
  });

  it('is not renamed by another member', async () => {
    const { member, convoId } = await createGroupChat();

    const response = await member.api.patch(`/groups/${convoId}`).send({ name: 'Mine' });

    expectError(response, 403, 'FORBIDDEN');
  });

  it.each(['  ', 'x'.repeat(51)])('refuses the name "%s"', async (name) => {
    const { owner, convoId } = await createGroupChat();

    expectError(await owner.api.patch(`/groups/${convoId}`).send({ name }), 400, 'INVALID_REQUEST');
  });

  it('tells an added member who added them', async () => {
    const { owner, convoId } = await createGroupChat();
    const newMember = await createFollower(owner);

    await owner.api.post(`/groups/${convoId}/members`).send({ memberDids: [newMember.did] });

    expect(await listTexts(newMember, convoId)).toEqual(['\u200E\u2068Robin Vale\u2069 added you']);
  });

  it('is closed to a removed member', async () => {
    const { owner, member, convoId } = await createGroupChat();

    await owner.api.delete(`/groups/${convoId}/members/${member.did}`).expect(200);

    expectError(await member.api.get(`/conversations/${convoId}`), 404, 'CONVERSATION_NOT_FOUND');
  });

  it('is locked when its owner leaves', async () => {
    const { owner, member, convoId } = await createGroupChat();

    await owner.api.delete(`/conversations/${convoId}`).expect(204);

    const { body } = await member.api.get(`/conversations/${convoId}`);
    expect(body).toMatchObject({ restriction: 'locked', group: { memberCount: 1 } });
  });

  it.each([
    ['Pim\u202E', '\u200E\u2068Pim\u2069 joined with an invite link'],
    ['حديقة', '\u200E\u2068حديقة\u2069 joined with an invite link'],
  ])('isolates the name %j in a notice', async (displayName, expectedText) => {
    const { owner, invitee, convoId, path } = await createInvite({ displayName });

    await invitee.api.put(`${path}/join-request`).expect(200);

    expect((await listTexts(owner, convoId)).at(-1)).toBe(expectedText);
  });

  it('strips bidirectional controls from its name and from the notice of it', async () => {
    const { owner, convoId } = await createGroupChat();

    const { body } = await owner.api.patch(`/groups/${convoId}`).send({ name: 'Hut\u2069\u202E' });

    expect(body).toMatchObject({
      name: 'Hut',
      preview: 'The group was renamed “\u200E\u2068Hut\u2069”',
    });
  });
});

describe('an invite', () => {
  it("previews the group of the owner's new link", async () => {
    const { owner, convoId } = await createGroupChat();
    const { body: conversation } = await owner.api.post(`/groups/${convoId}/invite-link`);
    const invitee = await createTestUser();

    const { body } = await invitee.api.get(`/invites/${conversation.group.inviteCode}`);

    expect(body).toMatchObject({ state: 'open', name: 'Ridge walkers', memberCount: 2 });
  });

  it("adds the group to the invitee's chats", async () => {
    const { invitee, convoId, path } = await createInvite();

    const { body } = await invitee.api.put(`${path}/join-request`);

    expect(body).toMatchObject({ state: 'member', convoId });
    expect(await listConversations(invitee)).toMatchObject([{ id: convoId }]);
  });

  it('is invalid if its code is unknown', async () => {
    const { api } = await createTestUser();

    expect((await api.get('/invites/nosuchcode')).body.state).toBe('invalid');
  });

  it('is invalid once disabled', async () => {
    const { owner, invitee, convoId, path } = await createInvite();

    await owner.api.delete(`/groups/${convoId}/invite-link`).expect(200);

    expect((await invitee.api.get(path)).body.state).toBe('invalid');
    expectError(await invitee.api.put(`${path}/join-request`), 410, 'INVITE_INVALID');
  });

  it('is invalid while the group is full', async () => {
    const { invitee, convoId, path } = await createInvite();

    fakeNetwork.seedTarget.chat.findConvo(convoId).group.memberLimit = 2;

    expect((await invitee.api.get(path)).body.state).toBe('invalid');
    expectError(await invitee.api.put(`${path}/join-request`), 410, 'INVITE_INVALID');
  });

  it('cannot be used while the group is locked', async () => {
    const { owner, invitee, convoId, path } = await createInvite();

    await callChat(owner, chat.bsky.convo.lockConvo, { convoId });

    expectError(await invitee.api.put(`${path}/join-request`), 410, 'INVITE_INVALID');
  });

  it("requires the owner's follow if its rule says so", async () => {
    const { invitee, path } = await createInvite({ joinRule: 'followedByOwner' });

    expect((await invitee.api.get(path)).body.state).toBe('followRequired');
    expectError(await invitee.api.put(`${path}/join-request`), 403, 'INVITE_FOLLOW_REQUIRED');
  });

  it('stays pending until the owner approves', async () => {
    const { owner, invitee, convoId, path } = await createInvite({ requireApproval: true });
    const { body: pendingInvite } = await invitee.api.put(`${path}/join-request`);

    await owner.api.post(`/groups/${convoId}/join-requests/${invitee.did}/approve`).expect(200);

    expect(pendingInvite.state).toBe('pending');
    expect((await invitee.api.get(path)).body.state).toBe('member');
  });

  it('needs approval again after the request is withdrawn', async () => {
    const { invitee, path } = await createInvite({ requireApproval: true });
    await invitee.api.put(`${path}/join-request`).expect(200);

    const { body } = await invitee.api.delete(`${path}/join-request`);

    expect(body.state).toBe('approvalRequired');
  });
});

describe('a join request', () => {
  async function createJoinRequest() {
    const { owner, invitee, convoId, path } = await createInvite({ requireApproval: true });
    await invitee.api.put(`${path}/join-request`).expect(200);
    return { owner, invitee, listPath: `/groups/${convoId}/join-requests` };
  }

  it('is listed for the owner', async () => {
    const { owner, invitee, listPath } = await createJoinRequest();

    expect((await owner.api.get(listPath)).body.items).toMatchObject([{ did: invitee.did }]);
  });

  it('adds no member when rejected', async () => {
    const { owner, invitee, listPath } = await createJoinRequest();

    const { body } = await owner.api.post(`${listPath}/${invitee.did}/reject`);

    expect(body.group).toMatchObject({ memberCount: 2, joinRequestCount: 0 });
  });

  it('cannot be approved by the person who made it', async () => {
    const { invitee, listPath } = await createJoinRequest();

    const response = await invitee.api.post(`${listPath}/${invitee.did}/approve`);

    expectError(response, 404, 'CONVERSATION_NOT_FOUND');
  });
});
