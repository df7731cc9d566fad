import type { app } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import type { ViewContext } from './view-context.js';

export function isFollowing({ records }: NetworkState, did: string, subjectDid: string): boolean {
  return records.findRelation('app.bsky.graph.follow', did, subjectDid) !== undefined;
}

export function hasBlockBetween(
  { records }: NetworkState,
  did: string,
  otherDid: string | undefined,
): boolean {
  return (
    records.findRelation('app.bsky.graph.block', did, otherDid) !== undefined ||
    records.findRelation('app.bsky.graph.block', otherDid, did) !== undefined
  );
}

/** True when either the viewer or `did` blocks the other. */
export function isBlocked({ state, viewer }: ViewContext, did: string): boolean {
  return hasBlockBetween(state, did, viewer?.did);
}

/** True for a full mute, false for one scoped to reposts or quotes. */
export function isMuted({ viewer }: ViewContext, did: string): boolean {
  const scope = viewer?.mutesByDid.get(did);
  return scope !== undefined && !scope.onlyReposts && !scope.onlyQuoteposts;
}

export function isBlockedOrMuted(context: ViewContext, did: string): boolean {
  return isBlocked(context, did) || isMuted(context, did);
}

export function listMemberDids({ records }: NetworkState, listUri: string): string[] {
  return records
    .listBySubject('app.bsky.graph.listitem', listUri)
    .map(({ value }) => value.subject);
}

export function buildActorViewerState(
  context: ViewContext,
  did: string,
): app.bsky.actor.defs.ViewerState | undefined {
  const { state, viewer } = context;
  if (!viewer) return undefined;
  const muteScope = viewer.mutesByDid.get(did);
  return {
    muted: isMuted(context, did),
    mutedOnlyReposts: muteScope?.onlyReposts,
    mutedOnlyQuoteposts: muteScope?.onlyQuoteposts,
    blocking: state.records.findRelation('app.bsky.graph.block', viewer.did, did)?.uri,
    blockedBy: state.records.findRelation('app.bsky.graph.block', did, viewer.did) !== undefined,
    following: state.records.findRelation('app.bsky.graph.follow', viewer.did, did)?.uri,
    followedBy: state.records.findRelation('app.bsky.graph.follow', did, viewer.did)?.uri,
  };
}
