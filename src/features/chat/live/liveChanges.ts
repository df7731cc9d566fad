import { createStore } from 'zustand';

import type { Snapshot } from '@/api/conversations';
import type { ChatItem, Conversation } from '@/api/generated/types.gen';
import { memoizeByAccount } from '@/storage/instanceCache';

interface Revision {
  id: string;
  rev: string;
}

interface Change<Item> {
  /** Null once the item is gone. */
  item: Item | null;
  /** From `performance.now()`. */
  receivedAtMs: number;
}

type ChangesById<Item> = ReadonlyMap<string, Change<Item>>;

interface LiveChanges {
  conversations: ChangesById<Conversation>;
  itemsByConvoId: ReadonlyMap<string, ChangesById<ChatItem>>;
}

/** What events and writes have changed. It is outside the queries, whose fetches would erase it. */
export const getLiveChangesStore = memoizeByAccount(() =>
  createStore<LiveChanges>(() => ({ conversations: new Map(), itemsByConvoId: new Map() })),
);

function isOutdated(item: Revision | null, knownItem: Revision | null | undefined): boolean {
  return item !== null && item.rev < (knownItem?.rev ?? '');
}

function addChange<Item extends Revision>(
  changes: ChangesById<Item>,
  id: string,
  item: Item | null,
): ChangesById<Item> {
  if (isOutdated(item, changes.get(id)?.item)) return changes;
  return new Map(changes).set(id, { item, receivedAtMs: performance.now() });
}

/** A null `conversation` records that the account has left it. */
export function recordConversation(
  did: string,
  convoId: string,
  conversation: Conversation | null,
): void {
  getLiveChangesStore(did).setState(({ conversations }) => ({
    conversations: addChange(conversations, convoId, conversation),
  }));
}

function recordItemChange(did: string, convoId: string, id: string, item: ChatItem | null): void {
  const store = getLiveChangesStore(did);
  const { itemsByConvoId } = store.getState();
  const changes = itemsByConvoId.get(convoId) ?? new Map<string, Change<ChatItem>>();
  const isDeleted = changes.get(id)?.item === null;
  if (isDeleted) return;
  store.setState({
    itemsByConvoId: new Map(itemsByConvoId).set(convoId, addChange(changes, id, item)),
  });
}

export function recordChatItem(did: string, convoId: string, item: ChatItem): void {
  recordItemChange(did, convoId, item.id, item);
}

export function recordDeletedMessage(did: string, convoId: string, messageId: string): void {
  recordItemChange(did, convoId, messageId, null);
}

/** Returns the items of `pages` with the changes that arrived since they were requested. */
export function applyChanges<Item extends Revision>(
  pages: Snapshot<{ items: Item[] }>[] = [],
  changes: ChangesById<Item> = new Map(),
): Item[] {
  const requestedAtMs = pages[0]?.requestedAtMs ?? Infinity;
  const itemsById = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
  for (const [id, { item, receivedAtMs }] of changes) {
    if (receivedAtMs < requestedAtMs || isOutdated(item, itemsById.get(id))) continue;
    if (item) itemsById.set(id, item);
    else itemsById.delete(id);
  }
  return [...itemsById.values()];
}
