import { requestPoll } from '../../../poller/poller.js';
import type { AppContext } from '../../../shared/context.js';

export const CHAT_POLL_TASK = 'chat';

/** Follows each write, so that the account's devices learn of it without waiting an interval. */
export function requestChatPoll({ app, did }: { app: AppContext; did: string }): void {
  requestPoll(app, did, CHAT_POLL_TASK);
}
