import type { ChatItem, ChatMessage } from '@/api/generated/types.gen';
import type { UnsentMessage } from '@/storage/chatOutbox';

import { listClientIds } from '../live/outbox';

/** A run is a series of one sender's messages, each within this time of the previous one. */
const MAX_RUN_GAP_MS = 5 * 60_000;
const MIN_SEPARATOR_GAP_MS = 60 * 60_000;

export type ChatRow = { key: string } & (
  | { type: 'message'; message: ChatMessage; isRunStart: boolean; isRunEnd: boolean }
  | { type: 'separator'; sentAt: string }
  | { type: 'notice'; text: string }
  | { type: 'unsent'; message: UnsentMessage }
);

function isSameDay(first: ChatItem, second: ChatItem): boolean {
  return (
    new Date(first.sentAt).setHours(0, 0, 0, 0) === new Date(second.sentAt).setHours(0, 0, 0, 0)
  );
}

function getGapMs(earlier: ChatItem, later: ChatItem): number {
  return Date.parse(later.sentAt) - Date.parse(earlier.sentAt);
}

function needsSeparator(earlier: ChatItem, later: ChatItem): boolean {
  return !isSameDay(earlier, later) || getGapMs(earlier, later) >= MIN_SEPARATOR_GAP_MS;
}

function isSameRun(earlier: ChatItem | undefined, later: ChatItem | undefined): boolean {
  return (
    earlier?.type === 'message' &&
    later?.type === 'message' &&
    earlier.senderDid === later.senderDid &&
    getGapMs(earlier, later) <= MAX_RUN_GAP_MS
  );
}

function buildItemRow(item: ChatItem, previousItem?: ChatItem, nextItem?: ChatItem): ChatRow {
  if (item.type === 'notice') return { type: 'notice', key: item.id, text: item.text };
  return {
    type: 'message',
    // A message keeps the key of its unsent row, so that delivery does not move the list.
    key: item.clientId ?? item.id,
    message: item,
    isRunStart: !isSameRun(previousItem, item),
    isRunEnd: !isSameRun(item, nextItem),
  };
}

/** `items` is oldest first. The first gets no separator while `hasOlderItems` may precede it. */
export function buildChatRows(
  items: ChatItem[],
  unsentMessages: UnsentMessage[],
  hasOlderItems: boolean,
): ChatRow[] {
  const rows: ChatRow[] = [];
  items.forEach((item, index) => {
    const previousItem = items[index - 1];
    const hasSeparator = previousItem ? needsSeparator(previousItem, item) : !hasOlderItems;
    if (hasSeparator) {
      rows.push({ type: 'separator', key: `separator/${item.id}`, sentAt: item.sentAt });
    }
    rows.push(buildItemRow(item, previousItem, items[index + 1]));
  });

  const deliveredClientIds = listClientIds(items);
  for (const message of unsentMessages) {
    if (deliveredClientIds.includes(message.clientId)) continue;
    rows.push({ type: 'unsent', key: message.clientId, message });
  }
  return rows;
}
