import type { DatetimeString, DidString } from '@atproto/lex';
import type { chat } from '@bsky/sdk/lexicons';

export type Reaction = chat.bsky.convo.defs.ReactionView;
export type NoticeData = chat.bsky.convo.defs.SystemMessageView['data'];

export interface HistoryFields {
  /** The rev at creation, which is also the id. */
  sortKey: string;
  rev: string;
  sentAt: DatetimeString;
}

export interface StoredMessage extends HistoryFields {
  senderDid: DidString;
  input: chat.bsky.convo.defs.MessageInput;
  replyTarget?: StoredMessage;
  reactions: Reaction[];
  deletedByDids: Set<string>;
}

export interface StoredNotice extends HistoryFields {
  data: NoticeData;
}

export type HistoryEntry = StoredMessage | StoredNotice;

export interface Membership {
  did: DidString;
  /** A member who leaves a direct convo keeps the membership; a group's member loses it. */
  status: 'request' | 'accepted' | 'left';
  isMuted: boolean;
  /** The member sees only the history after this rev. */
  joinedRev: string;
  readRev: string;
}

export interface StoredGroup {
  name: string;
  ownerDid: DidString;
  createdAt: DatetimeString;
  memberLimit: number;
  isLocked: boolean;
  joinLink?: chat.bsky.group.defs.JoinLinkView;
  joinRequestTimesByDid: Map<DidString, DatetimeString>;
  removedDids: Set<string>;
}

export interface StoredConvo {
  id: string;
  rev: string;
  membershipsByDid: Map<DidString, Membership>;
  /** Oldest first. */
  history: HistoryEntry[];
  lastReaction?: { message: StoredMessage; reaction: Reaction };
  group?: StoredGroup;
}

export type GroupConvo = StoredConvo & { group: StoredGroup };

export type NoticeLogType =
  | 'logAddMember'
  | 'logRemoveMember'
  | 'logMemberJoin'
  | 'logMemberLeave'
  | 'logLockConvo'
  | 'logEditGroup'
  | 'logCreateJoinLink'
  | 'logDisableJoinLink';

export type JoinRequestLogType =
  'logIncomingJoinRequest' | 'logRejectJoinRequest' | 'logWithdrawIncomingJoinRequest';

export type LogEvent =
  | { type: JoinRequestLogType; memberDid: DidString }
  | {
      type:
        'logBeginConvo' | 'logAcceptConvo' | 'logLeaveConvo' | 'logMuteConvo' | 'logUnmuteConvo';
    }
  | {
      type: 'logCreateMessage' | 'logDeleteMessage' | 'logReadConvo' | NoticeLogType;
      entry: HistoryEntry;
    }
  | { type: 'logAddReaction' | 'logRemoveReaction'; entry: StoredMessage; reaction: Reaction };

/** `sortKey` is the event's rev. */
export type StoredLog = LogEvent & { sortKey: string; convo: StoredConvo };

export function isMessage(entry: HistoryEntry): entry is StoredMessage {
  return 'input' in entry;
}

export function isGroup(convo: StoredConvo): convo is GroupConvo {
  return convo.group !== undefined;
}
