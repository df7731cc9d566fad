import type { Server } from '@atproto/xrpc-server';
import { chat } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { findLowerBound } from '../state/sorted-index.js';
import { requireViewContext, type ViewContext } from '../views/view-context.js';
import { toJsonOutput } from '../xrpc.js';
import { buildMemberView, buildRelatedProfiles } from './member-views.js';
import { buildHistoryEntryView } from './message-views.js';
import type { StoredLog } from './stored-convo.js';

const { defs, getLog } = chat.bsky.convo;

const PAGE_SIZE = 100;

function buildLogView(context: Required<ViewContext>, log: StoredLog): object {
  return {
    $type: defs[log.type].$type,
    rev: log.sortKey,
    convoId: log.convo.id,
    ...('entry' in log && {
      message: buildHistoryEntryView(context, log.entry),
      relatedProfiles: buildRelatedProfiles(context, log.convo, [log.entry]),
    }),
    ...('reaction' in log && { reaction: log.reaction }),
    ...('memberDid' in log && { member: buildMemberView(context, log.convo, log.memberDid) }),
  };
}

function listLogsAfter(logs: readonly StoredLog[], rev: string): StoredLog[] {
  const index = findLowerBound(logs, rev);
  const startIndex = logs[index]?.sortKey === rev ? index + 1 : index;
  return logs.slice(startIndex, startIndex + PAGE_SIZE);
}

export function registerChatLogMethods(server: Server, state: NetworkState): void {
  server.add(getLog, ({ req, params }) => {
    const context = requireViewContext(state, req);
    const { cursor = state.chat.createRev() } = params;
    const logs = listLogsAfter(state.chat.listLogs(context.viewer.did), cursor);
    return toJsonOutput(
      getLog.$output.schema.parse({
        logs: logs.map((log) => buildLogView(context, log)),
        cursor: logs.at(-1)?.sortKey ?? cursor,
      }),
    );
  });
}
