import { buffer } from 'node:stream/consumers';

import { TID } from '@atproto/common-web';
import type { DidString } from '@atproto/lex';
import {
  AuthRequiredError,
  InternalServerError,
  InvalidRequestError,
  type Server,
} from '@atproto/xrpc-server';
import { com } from '@bsky/sdk/lexicons';
import type { Request } from 'express';

import { authenticateRequest } from '../auth/authenticate.js';
import { detectMimeType } from '../mime-type.js';
import type { NetworkState } from '../state/network-state.js';
import { buildRecordUri, type StoredRecord } from '../state/stored-record.js';
import { toJsonOutput } from '../xrpc.js';
import { prepareRecord } from './record-validation.js';

const { applyWrites } = com.atproto.repo;
const MAX_WRITE_COUNT = 200;

type Write = com.atproto.repo.applyWrites.$InputBody['writes'][number];
type WriteResult = NonNullable<com.atproto.repo.applyWrites.$OutputBody['results']>[number];
type PreparedWrite =
  { action: 'create' | 'update'; record: StoredRecord } | { action: 'delete'; uri: string };

function authorizeWrite(state: NetworkState, request: Request, repo: string): DidString {
  const { account } = authenticateRequest(state, request);
  if (account.status === 'deactivated')
    throw new AuthRequiredError('Account is deactivated', 'AccountDeactivated');
  if (state.accounts.get(repo) !== account) throw new AuthRequiredError();
  return account.did;
}

/** A real PDS reports a duplicate key as a generic 500. */
function assertKeyUnused(state: NetworkState, uri: string): void {
  if (state.records.get(uri)) throw new InternalServerError();
}

/** A `swapRecord` of null requires that the record does not exist. */
function assertSwapMatches(
  current: StoredRecord | undefined,
  swapRecord: string | null | undefined,
): void {
  if (swapRecord !== undefined && swapRecord !== (current?.cid ?? null)) {
    throw new InvalidRequestError(`Record was at ${current?.cid ?? 'null'}`, 'InvalidSwap');
  }
}

async function prepareWrite(
  state: NetworkState,
  did: DidString,
  write: Write,
  validate: boolean | undefined,
): Promise<PreparedWrite> {
  const path = { did, collection: write.collection, rkey: write.rkey ?? TID.nextStr() };
  if (applyWrites.delete.isTypeOf(write)) return { action: 'delete', uri: buildRecordUri(path) };
  const record = await prepareRecord(state, path, write.value, validate);
  return { action: applyWrites.create.isTypeOf(write) ? 'create' : 'update', record };
}

function commitWrite(state: NetworkState, write: PreparedWrite): WriteResult {
  if (write.action === 'delete') {
    state.records.delete(write.uri);
    return applyWrites.deleteResult.build({});
  }
  state.records.put(write.record);
  const ref = { uri: write.record.uri, cid: write.record.cid };
  return write.action === 'create'
    ? applyWrites.createResult.build(ref)
    : applyWrites.updateResult.build(ref);
}

export function registerRepoWriteMethods(server: Server, state: NetworkState): void {
  server.add(com.atproto.repo.createRecord, async ({ req, input: { body } }) => {
    const { collection, rkey = TID.nextStr() } = body;
    const did = authorizeWrite(state, req, body.repo);
    const record = await prepareRecord(
      state,
      { did, collection, rkey },
      body.record,
      body.validate,
    );
    assertKeyUnused(state, record.uri);
    state.records.put(record);
    return toJsonOutput({ uri: record.uri, cid: record.cid });
  });

  server.add(com.atproto.repo.putRecord, async ({ req, input: { body } }) => {
    const { collection, rkey } = body;
    const did = authorizeWrite(state, req, body.repo);
    const record = await prepareRecord(
      state,
      { did, collection, rkey },
      body.record,
      body.validate,
    );
    const current = state.records.get(record.uri);
    if (current?.cid !== record.cid) {
      assertSwapMatches(current, body.swapRecord);
      state.records.put(record);
    }
    return toJsonOutput({ uri: record.uri, cid: record.cid });
  });

  server.add(com.atproto.repo.deleteRecord, ({ req, input: { body } }) => {
    const did = authorizeWrite(state, req, body.repo);
    const current = state.records.get(buildRecordUri({ ...body, did }));
    if (current) {
      assertSwapMatches(current, body.swapRecord);
      state.records.delete(current.uri);
    }
    return toJsonOutput({});
  });

  server.add(applyWrites, async ({ req, input: { body } }) => {
    const did = authorizeWrite(state, req, body.repo);
    if (body.writes.length > MAX_WRITE_COUNT)
      throw new InvalidRequestError(`Too many writes. Max: ${MAX_WRITE_COUNT}`);

    // Every check precedes the first change, so the batch is atomic.
    const writes = await Promise.all(
      body.writes.map((write) => prepareWrite(state, did, write, body.validate)),
    );
    for (const write of writes) {
      if (write.action === 'create') assertKeyUnused(state, write.record.uri);
    }
    return toJsonOutput({ results: writes.map((write) => commitWrite(state, write)) });
  });

  server.add(com.atproto.repo.uploadBlob, async ({ req, input }) => {
    const { account } = authenticateRequest(state, req);
    const bytes = await buffer(input.body);
    const mimeType = await detectMimeType(bytes, input.encoding);
    return toJsonOutput({ blob: await state.blobs.put(account.did, { bytes, mimeType }) });
  });
}
