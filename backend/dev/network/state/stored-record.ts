import { createHash } from 'node:crypto';

import {
  cidForLex,
  toDatetimeString,
  type AtUriString,
  type DatetimeString,
  type DidString,
  type Infer,
  type LexMap,
  type RecordSchema,
} from '@atproto/lex';
import { AtUri } from '@atproto/syntax';
import { app } from '@bsky/sdk/lexicons';

import { buildSortKey } from './sorted-index.js';

const RECORD_SCHEMAS = {
  'app.bsky.actor.profile': app.bsky.actor.profile.main,
  'app.bsky.feed.generator': app.bsky.feed.generator.main,
  'app.bsky.feed.like': app.bsky.feed.like.main,
  'app.bsky.feed.post': app.bsky.feed.post.main,
  'app.bsky.feed.postgate': app.bsky.feed.postgate.main,
  'app.bsky.feed.repost': app.bsky.feed.repost.main,
  'app.bsky.feed.threadgate': app.bsky.feed.threadgate.main,
  'app.bsky.graph.block': app.bsky.graph.block.main,
  'app.bsky.graph.follow': app.bsky.graph.follow.main,
  'app.bsky.graph.list': app.bsky.graph.list.main,
  'app.bsky.graph.listitem': app.bsky.graph.listitem.main,
  'app.bsky.graph.starterpack': app.bsky.graph.starterpack.main,
  'app.bsky.graph.verification': app.bsky.graph.verification.main,
  'app.bsky.labeler.service': app.bsky.labeler.service.main,
};

/** A collection that the AppView indexes. */
export type Collection = keyof typeof RECORD_SCHEMAS;

export interface RecordPath {
  did: DidString;
  collection: string;
  rkey: string;
}

export interface StoredRecord<Value = LexMap> extends RecordPath {
  uri: AtUriString;
  cid: string;
  value: Value;
  /** False for an unknown collection or an invalid value: the PDS stores it, the AppView skips it. */
  isIndexed: boolean;
  /** The earlier of the record's `createdAt` and the time of its first write. */
  indexedAt: DatetimeString;
  sortKey: string;
  editedAt?: DatetimeString;
}

export type RecordOf<Name extends Collection> = StoredRecord<Infer<(typeof RECORD_SCHEMAS)[Name]>>;
export type PostRecord = RecordOf<'app.bsky.feed.post'>;

export function findRecordSchema(collection: string): RecordSchema | undefined {
  return Object.values(RECORD_SCHEMAS).find((schema) => schema.$type === collection);
}

export function isRecordOf<Name extends Collection>(
  record: StoredRecord<unknown>,
  collection: Name,
): record is RecordOf<Name> {
  return record.isIndexed && record.collection === collection;
}

export function buildRecordUri({ did, collection, rkey }: RecordPath): AtUriString {
  return `at://${did}/${collection}/${rkey}`;
}

export function getUriAuthority(uri: string): string {
  return new AtUri(uri).host;
}

export async function buildStoredRecord(path: RecordPath, value: LexMap): Promise<StoredRecord> {
  const uri = buildRecordUri(path);
  const createdAtMs = typeof value.createdAt === 'string' ? Date.parse(value.createdAt) : NaN;
  const indexedAt = toDatetimeString(createdAtMs < Date.now() ? new Date(createdAtMs) : new Date());
  const uriHash = createHash('sha256').update(uri).digest('hex').slice(0, 8);
  return {
    ...path,
    uri,
    cid: (await cidForLex(value)).toString(),
    value,
    isIndexed: findRecordSchema(path.collection)?.matches(value) ?? false,
    indexedAt,
    sortKey: buildSortKey(indexedAt, `${path.rkey}${uriHash}`),
  };
}
