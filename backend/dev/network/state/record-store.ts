import { currentDatetimeString, type DidString } from '@atproto/lex';

import type { NotificationStore } from './notification-store.js';
import { getQuotedUri } from './post-content.js';
import { SortedIndex } from './sorted-index.js';
import {
  buildRecordUri,
  isRecordOf,
  type Collection,
  type PostRecord,
  type RecordOf,
  type StoredRecord,
} from './stored-record.js';

/** Returns the post, account or list that a like, repost, follow, block or list item points to. */
function getSubject(record: StoredRecord): string | undefined {
  if (isRecordOf(record, 'app.bsky.feed.like')) return record.value.subject.uri;
  if (isRecordOf(record, 'app.bsky.feed.repost')) return record.value.subject.uri;
  if (isRecordOf(record, 'app.bsky.graph.follow')) return record.value.subject;
  if (isRecordOf(record, 'app.bsky.graph.block')) return record.value.subject;
  if (isRecordOf(record, 'app.bsky.graph.listitem')) return record.value.list;
  return undefined;
}

function listIndexKeys(record: StoredRecord): string[] {
  const { did, collection } = record;
  const keys = [`repo ${did}`, `repo ${did} ${collection}`, `collection ${collection}`];

  const subject = getSubject(record);
  if (subject)
    keys.push(`subject ${collection} ${subject}`, `relation ${collection} ${did} ${subject}`);
  if (isRecordOf(record, 'app.bsky.feed.repost')) keys.push('feed', `feed ${did}`);
  if (isRecordOf(record, 'app.bsky.feed.post')) {
    keys.push('feed', `feed ${did}`);
    const quotedUri = getQuotedUri(record);
    if (quotedUri) keys.push(`quotes ${quotedUri}`);
    if (record.value.reply) keys.push(`replies ${record.value.reply.parent.uri}`);
  }
  return keys;
}

/** The records of every repository, with the AppView's indexes. Lists are oldest first. */
export class RecordStore {
  readonly #recordsByUri = new Map<string, StoredRecord>();
  readonly #index = new SortedIndex<StoredRecord>();
  readonly #notifications: NotificationStore;

  constructor(notifications: NotificationStore) {
    this.#notifications = notifications;
  }

  /** An update keeps the record's sort position. */
  put(newRecord: StoredRecord): void {
    const previous = this.get(newRecord.uri);
    if (previous?.cid === newRecord.cid) return;
    const record = previous
      ? {
          ...newRecord,
          indexedAt: previous.indexedAt,
          sortKey: previous.sortKey,
          editedAt: currentDatetimeString(),
        }
      : newRecord;

    this.delete(record.uri);
    this.#deleteDuplicate(record);
    this.#recordsByUri.set(record.uri, record);
    for (const key of listIndexKeys(record)) this.#index.add(key, record);
    this.#notifications.addForRecord(record);
  }

  delete(uri: string): void {
    const record = this.get(uri);
    if (!record) return;
    this.#recordsByUri.delete(uri);
    for (const key of listIndexKeys(record)) this.#index.remove(key, record.sortKey);
    this.#notifications.removeForRecord(record);
  }

  get(uri: string): StoredRecord | undefined {
    return this.#recordsByUri.get(uri);
  }

  find<Name extends Collection>(collection: Name, uri: string): RecordOf<Name> | undefined {
    const record = this.get(uri);
    return record && isRecordOf(record, collection) ? record : undefined;
  }

  findByKey<Name extends Collection>(
    collection: Name,
    did: DidString,
    rkey: string,
  ): RecordOf<Name> | undefined {
    return this.find(collection, buildRecordUri({ did, collection, rkey }));
  }

  findRelation(
    collection: Collection,
    did: string | undefined,
    subject: string | undefined,
  ): StoredRecord | undefined {
    if (!did || !subject) return undefined;
    return this.#index.list(`relation ${collection} ${did} ${subject}`)[0];
  }

  listByRepo(did: string, collection?: string): readonly StoredRecord[] {
    return this.#index.list(collection ? `repo ${did} ${collection}` : `repo ${did}`);
  }

  listByAuthor<Name extends Collection>(collection: Name, did: string): RecordOf<Name>[] {
    return this.#listRecordsOf(collection, `repo ${did} ${collection}`);
  }

  listByCollection<Name extends Collection>(collection: Name): RecordOf<Name>[] {
    return this.#listRecordsOf(collection, `collection ${collection}`);
  }

  listBySubject<Name extends Collection>(collection: Name, subject: string): RecordOf<Name>[] {
    return this.#listRecordsOf(collection, `subject ${collection} ${subject}`);
  }

  countBySubject(collection: Collection, subject: string): number {
    return this.#index.list(`subject ${collection} ${subject}`).length;
  }

  /** Lists the posts and reposts of `did`, or of every account. */
  listFeedItems(did?: string): readonly StoredRecord[] {
    return this.#index.list(did ? `feed ${did}` : 'feed');
  }

  listResponses(kind: 'replies' | 'quotes', postUri: string): PostRecord[] {
    return this.#listRecordsOf('app.bsky.feed.post', `${kind} ${postUri}`);
  }

  countResponses(kind: 'replies' | 'quotes', postUri: string): number {
    return this.#index.list(`${kind} ${postUri}`).length;
  }

  #listRecordsOf<Name extends Collection>(collection: Name, key: string): RecordOf<Name>[] {
    const records: readonly StoredRecord<unknown>[] = this.#index.list(key);
    return records.filter((record) => isRecordOf(record, collection));
  }

  /** A second like, repost, follow or block of one subject replaces the first. */
  #deleteDuplicate(record: StoredRecord): void {
    const subject = getSubject(record);
    if (!subject || record.collection === 'app.bsky.graph.listitem') return;
    const [duplicate] = this.#index.list(`relation ${record.collection} ${record.did} ${subject}`);
    if (duplicate) this.delete(duplicate.uri);
  }
}
