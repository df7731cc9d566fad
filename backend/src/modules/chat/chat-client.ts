import type { Main, Procedure, Query, XrpcOptions, XrpcResponseBody } from '@atproto/lex';

import { callLeniently } from '../../network/lenient-call.js';
import type { LenientOptions } from '../../network/lenient-call.js';
import type { AccountContext } from '../../shared/context.js';
import type { ErrorCode } from '../../shared/errors/error-code.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { isXrpcResponseError } from '../../shared/errors/xrpc-error.js';

const ERROR_MAPPINGS: { status: number; code: ErrorCode; names: string[] }[] = [
  { status: 404, code: 'CONVERSATION_NOT_FOUND', names: ['InvalidConvo', 'AlreadyLeftConvo'] },
  { status: 404, code: 'NOT_FOUND', names: ['ReactionMessageDeleted'] },
  { status: 409, code: 'CONVERSATION_LOCKED', names: ['ConvoLocked'] },
  { status: 409, code: 'REACTION_LIMIT_REACHED', names: ['ReactionLimitReached'] },
  { status: 409, code: 'MEMBER_LIMIT_REACHED', names: ['MemberLimitReached'] },
  { status: 409, code: 'OWNER_CANNOT_LEAVE', names: ['OwnerCannotLeave'] },
  { status: 410, code: 'INVITE_INVALID', names: ['InvalidCode', 'LinkDisabled', 'UserKicked'] },
  { status: 403, code: 'INVITE_FOLLOW_REQUIRED', names: ['FollowRequired'] },
  { status: 403, code: 'FORBIDDEN', names: ['InsufficientRole', 'NewAccountCannotCreateGroup'] },
  { status: 403, code: 'ACTOR_BLOCKED', names: ['BlockedSubject'] },
  {
    status: 403,
    code: 'RECIPIENT_UNAVAILABLE',
    names: [
      'AccountSuspended',
      'BlockedActor',
      'MessagesDisabled',
      'NotFollowedBySender',
      'RecipientNotFound',
      'UserForbidsGroups',
    ],
  },
];

function throwChatError(error: unknown): never {
  if (!isXrpcResponseError(error)) throw error;
  const mapping = ERROR_MAPPINGS.find(({ names }) => names.includes(error.error));
  if (!mapping) throw error;
  throw new HttpError(mapping.status, mapping.code, `${error.method.nsid} answered ${error.error}`);
}

/** Calls the chat service through the account's PDS, and maps its named errors to the API's codes. */
export function callChatService<const Method extends Query | Procedure>(
  account: AccountContext,
  method: Main<Method>,
  options: XrpcOptions<Method> & LenientOptions,
): Promise<XrpcResponseBody<Method>> {
  const service = `${account.app.config.network.chatDid}#bsky_chat`;
  return callLeniently(account.client, method, Object.assign({ service }, options)).catch(
    throwChatError,
  );
}
