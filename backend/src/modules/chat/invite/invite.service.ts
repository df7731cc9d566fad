import { chat } from '@bsky/sdk/lexicons';

import type { AccountContext } from '../../../shared/context.js';
import { HttpError } from '../../../shared/errors/http-error.js';
import { hasErrorCode } from '../../../shared/errors/to-http-error.js';
import { loadModerationContext } from '../../moderation/moderation-context.js';
import { callChatService } from '../chat-client.js';
import { requestChatPoll } from '../live/request-chat-poll.js';
import { mapInvite } from './invite.mapper.js';
import type { Invite } from './invite.validation.js';

const { group } = chat.bsky;

export async function getInvite(account: AccountContext, code: string): Promise<Invite> {
  const moderation = await loadModerationContext(account);
  const { joinLinkPreviews } = await callChatService(account, group.getJoinLinkPreviews, {
    params: { codes: [code] },
  });
  return mapInvite(code, joinLinkPreviews[0], moderation);
}

/** Returns the invite in its new state: `member`, or `pending` if the owner must approve. */
export async function joinGroup(account: AccountContext, code: string): Promise<Invite> {
  try {
    await callChatService(account, group.requestJoin, { body: { code } });
  } catch (error) {
    if (!hasErrorCode(error, 'CONVERSATION_LOCKED', 'MEMBER_LIMIT_REACHED')) throw error;
    throw new HttpError(410, 'INVITE_INVALID', 'The group is locked or full', { cause: error });
  }
  requestChatPoll(account);
  return getInvite(account, code);
}

export async function withdrawJoinRequest(account: AccountContext, code: string): Promise<Invite> {
  const invite = await getInvite(account, code);
  if (invite.state !== 'pending') return invite;

  await callChatService(account, group.withdrawJoinRequest, { body: { convoId: invite.convoId } });
  return getInvite(account, code);
}
