import { Readable } from 'node:stream';

import { asStringFormat, enumBlobRefs } from '@atproto/lex';
import {
  getFullRepo,
  MemoryBlockstore,
  Repo,
  WriteOpAction,
  type RecordCreateOp,
} from '@atproto/repo';
import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { com } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { getPageByOffset } from '../state/paging.js';
import { toJsonOutput } from '../xrpc.js';
import { deriveSigningKey } from './identity.js';

function assertRepoAvailable(state: NetworkState, did: string): void {
  const account = state.accounts.find(did);
  if (!account)
    throw new InvalidRequestError(`Could not find repo for DID: ${did}`, 'RepoNotFound');
  if (account.status === 'takendown')
    throw new InvalidRequestError(`Repo has been takendown: ${did}`, 'RepoTakendown');
  if (account.status === 'deactivated')
    throw new InvalidRequestError(`Repo has been deactivated: ${did}`, 'RepoDeactivated');
}

/** Builds and signs the repository's tree on demand, which keeps record writes cheap. */
async function createCarStream(state: NetworkState, did: string): Promise<Readable> {
  const writes = state.records
    .listByRepo(did)
    .map(({ collection, rkey, value }): RecordCreateOp => ({
      action: WriteOpAction.Create,
      collection: asStringFormat(collection, 'nsid'),
      rkey,
      record: value,
    }));
  const storage = new MemoryBlockstore();
  const repo = await Repo.create(storage, did, await deriveSigningKey(did), writes);
  return Readable.from(getFullRepo(storage, repo.cid));
}

export function registerSyncMethods(server: Server, state: NetworkState): void {
  server.add(com.atproto.sync.getRepo, async ({ params: { did } }) => {
    assertRepoAvailable(state, did);
    return { encoding: 'application/vnd.ipld.car', stream: await createCarStream(state, did) };
  });

  server.add(com.atproto.sync.listBlobs, ({ params }) => {
    assertRepoAvailable(state, params.did);
    const blobRefs = state.records
      .listByRepo(params.did)
      .flatMap(({ value }) => [...enumBlobRefs(value, { allowLegacy: false })]);
    const cids = new Set(blobRefs.map(({ ref }) => ref.toString()));
    const { items, cursor } = getPageByOffset([...cids], params);
    return toJsonOutput({ cids: items, cursor });
  });

  server.add(com.atproto.sync.getBlob, ({ params: { did, cid } }) => {
    assertRepoAvailable(state, did);
    const blob = state.blobs.findOwned(did, cid);
    if (!blob) throw new InvalidRequestError('Blob not found', 'BlobNotFound');
    return { encoding: blob.mimeType, buffer: blob.bytes };
  });
}
