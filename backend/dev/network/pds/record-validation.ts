import { enumBlobRefs, type LexMap } from '@atproto/lex';
import { InvalidRequestError } from '@atproto/xrpc-server';

import type { NetworkState } from '../state/network-state.js';
import {
  buildStoredRecord,
  findRecordSchema,
  type RecordPath,
  type StoredRecord,
} from '../state/stored-record.js';

/** Accepts any value in a collection whose lexicon is unknown. */
export function assertValidRecord(collection: string, value: LexMap): void {
  const result = findRecordSchema(collection)?.safeValidate(value);
  if (result && !result.success) {
    throw new InvalidRequestError(`Invalid ${collection} record: ${result.reason.message}`);
  }
}

function assertValidRecordKey({ collection, rkey }: RecordPath): void {
  if (findRecordSchema(collection)?.keySchema.matches(rkey) === false) {
    throw new InvalidRequestError(`Invalid record key for ${collection}: ${rkey}`);
  }
}

function assertBlobsUploaded(state: NetworkState, did: string, value: LexMap): void {
  for (const { ref, mimeType, size } of enumBlobRefs(value, { allowLegacy: false })) {
    const blob = state.blobs.findOwned(did, ref.toString());
    if (!blob)
      throw new InvalidRequestError(`Could not find blob: ${ref.toString()}`, 'BlobNotFound');
    if (blob.mimeType !== mimeType) {
      throw new InvalidRequestError(
        `mimeType ${mimeType} differs from the stored ${blob.mimeType}`,
        'InvalidMimeType',
      );
    }
    if (blob.bytes.length !== size) {
      throw new InvalidRequestError(
        `size ${size} differs from the stored ${blob.bytes.length}`,
        'InvalidSize',
      );
    }
  }
}

/** Checks a client's write as a PDS does, and returns the record to store. */
export function prepareRecord(
  state: NetworkState,
  path: RecordPath,
  input: LexMap,
  validate = true,
): Promise<StoredRecord> {
  const value = { $type: path.collection, ...input };
  if (validate) {
    assertValidRecordKey(path);
    assertValidRecord(path.collection, value);
  }
  assertBlobsUploaded(state, path.did, value);
  return buildStoredRecord(path, value);
}
