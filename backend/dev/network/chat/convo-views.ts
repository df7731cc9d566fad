import type { DidString } from '@atproto/lex';
import { chat } from '@bsky/sdk/lexicons';

import { findLowerBound } from '../state/sorted-index.js';
import type { ConvoContext } from './chat-access.js';
import { buildMemberView } from './member-views.js';
import { buildHistoryEntryView, buildMessageView } from './message-views.js';
import { isMessage, type HistoryEntry, type Membership } from './stored-convo.js';

const { defs } = chat.bsky.convo;

type ConvoView = chat.bsky.convo.defs.ConvoView;

const FIRST_MEMBER_COUNT = 3;

export function isEntryVisible(entry: HistoryEntry, { did, joinedRev }: Membership): boolean {
  return entry.sortKey > joinedRev && !(isMessage(entry) && entry.deletedByDids.has(did));
}

function countUnreadMessages({ convo, membership }: ConvoContext): number {
  return convo.history
    .slice(findLowerBound(convo.history, membership.readRev))
    .filter((entry) => isMessage(entry) && entry.senderDid !== membership.did).length;
}

function buildKind({ convo, viewer }: ConvoContext): ConvoView['kind'] {
  if (!convo.group) return defs.directConvo.build({});
  const { name, createdAt, memberLimit, isLocked, joinLink, ownerDid } = convo.group;
  const isOwner = viewer.did === ownerDid;
  const isLinkVisible = isOwner || joinLink?.enabledStatus === 'enabled';
  return defs.groupConvo.build({
    name,
    createdAt,
    memberLimit,
    memberCount: convo.membershipsByDid.size,
    lockStatus: isLocked ? 'locked' : 'unlocked',
    lockStatusModerationOverride: false,
    joinLink: isLinkVisible ? joinLink : undefined,
    joinRequestCount: isOwner ? convo.group.joinRequestTimesByDid.size : undefined,
  });
}

/** As on the real network, a group's view lists only some of its members. */
function listPreviewDids({ convo, viewer }: ConvoContext): DidString[] {
  const dids = new Set([
    ...[...convo.membershipsByDid.keys()].slice(0, FIRST_MEMBER_COUNT),
    viewer.did,
    convo.history.findLast(isMessage)?.senderDid,
    convo.lastReaction?.reaction.sender.did,
  ]);
  return [...dids].filter((did) => did !== undefined);
}

export function buildConvoView(context: ConvoContext): ConvoView {
  const { convo, membership } = context;
  const lastEntry = convo.history.findLast((entry) => isEntryVisible(entry, membership));
  return {
    id: convo.id,
    rev: convo.rev,
    kind: buildKind(context),
    status: membership.status === 'left' ? undefined : membership.status,
    muted: membership.isMuted,
    unreadCount: countUnreadMessages(context),
    members: listPreviewDids(context).map((did) => buildMemberView(context, convo, did)),
    lastMessage: lastEntry && buildHistoryEntryView(context, lastEntry),
    lastReaction:
      convo.lastReaction &&
      defs.messageAndReactionView.build({
        message: buildMessageView(context, convo.lastReaction.message),
        reaction: convo.lastReaction.reaction,
      }),
  };
}
