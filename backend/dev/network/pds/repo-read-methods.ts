import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { com } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { buildRecordUri } from '../state/stored-record.js';
import { toJsonOutput } from '../xrpc.js';

export function registerRepoReadMethods(server: Server, state: NetworkState): void {
  server.add(com.atproto.repo.getRecord, ({ params }) => {
    const uri = buildRecordUri({ ...params, did: state.accounts.get(params.repo).did });
    const record = state.records.get(uri);
    if (!record || (params.cid && params.cid !== record.cid)) {
      throw new InvalidRequestError(`Could not locate record: ${uri}`, 'RecordNotFound');
    }
    return toJsonOutput({ uri, cid: record.cid, value: record.value });
  });

  server.add(com.atproto.repo.listRecords, ({ params }) => {
    const { cursor, reverse } = params;
    const isKeyBefore = (left: string, right: string): boolean =>
      reverse ? left < right : left > right;
    const records = state.records
      .listByRepo(state.accounts.get(params.repo).did, params.collection)
      .filter(({ rkey }) => !cursor || isKeyBefore(cursor, rkey))
      .sort((left, right) => (isKeyBefore(left.rkey, right.rkey) ? -1 : 1))
      .slice(0, params.limit);
    return toJsonOutput({
      records: records.map(({ uri, cid, value }) => ({ uri, cid, value })),
      cursor: records.at(-1)?.rkey,
    });
  });
}
