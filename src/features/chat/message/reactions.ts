import type { ChatMessage, ReactionRequest } from '@/api/generated/types.gen';
import { zChatMessage } from '@/api/generated/zod.gen';
import type { AccountScope } from '@/auth/AccountScope';
import { showErrorToast } from '@/components/toast';
import { getRealtimeConnection } from '@/realtime/connection';

import { recordChatItem } from '../live/liveChanges';

/** Returns each emoji with its count, in the order of first use. */
export function countReactions({ reactions }: ChatMessage): [value: string, count: number][] {
  const countsByValue = new Map<string, number>();
  for (const { value } of reactions) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  return [...countsByValue];
}

export function findReaction(
  { reactions }: ChatMessage,
  senderDid: string,
  value: string,
): ChatMessage['reactions'][number] | undefined {
  return reactions.find((reaction) => reaction.senderDid === senderDid && reaction.value === value);
}

/** Adds or removes the account's reaction at once, and undoes that if the backend refuses. */
export async function toggleReaction(
  scope: AccountScope,
  convoId: string,
  message: ChatMessage,
  value: string,
): Promise<void> {
  const { did } = scope;
  const ownReaction = findReaction(message, did, value);
  const expectedReactions = ownReaction
    ? message.reactions.filter((reaction) => reaction !== ownReaction)
    : [...message.reactions, { value, senderDid: did }];
  recordChatItem(did, convoId, { ...message, reactions: expectedReactions });

  try {
    const event = ownReaction ? 'reaction.remove' : 'reaction.add';
    const request: ReactionRequest = { convoId, messageId: message.id, value };
    const { rev, reactions } = await getRealtimeConnection(scope).request(
      event,
      request,
      zChatMessage,
    );
    recordChatItem(did, convoId, { ...message, rev, reactions });
  } catch (error) {
    recordChatItem(did, convoId, message);
    showErrorToast(error);
  }
}
