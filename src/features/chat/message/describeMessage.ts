import type { ChatMessage } from '@/api/generated/types.gen';
import { describeRecord, joinPhrases } from '@/features/posts/accessibility/describePost';
import { formatQuantity } from '@/utils/formatCount';
import { formatClockTime, formatDay } from '@/utils/formatTime';

import { countReactions } from './reactions';
import { describeInvite } from '../invite/describeInvite';

/** "Today, 9:32". */
export function formatSentTime(sentAt: string, nowMs: number): string {
  return `${formatDay(sentAt, nowMs)}, ${formatClockTime(sentAt)}`;
}

export function getSenderName({ senderDid, sender }: ChatMessage, viewerDid: string): string {
  return senderDid === viewerDid ? 'You' : (sender?.displayName ?? 'Someone');
}

export function describeMessageContent({ text, record, invite, replyToText }: ChatMessage): string {
  return joinPhrases([
    text,
    record && describeRecord(record),
    invite && describeInvite(invite),
    replyToText && `In reply to: ${replyToText}`,
  ]);
}

/** Everything that a message shows, in reading order. */
export function describeMessage(message: ChatMessage, viewerDid: string): string {
  return joinPhrases([
    getSenderName(message, viewerDid),
    describeMessageContent(message),
    ...countReactions(message).map(([value, count]) => formatQuantity(count, `${value} reaction`)),
    formatClockTime(message.sentAt),
  ]);
}
