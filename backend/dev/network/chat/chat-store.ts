import { TID } from '@atproto/common-web';
import { toDatetimeString, type DatetimeString, type DidString } from '@atproto/lex';

import { SortedIndex } from '../state/sorted-index.js';
import {
  isGroup,
  type GroupConvo,
  type LogEvent,
  type Membership,
  type StoredConvo,
  type StoredLog,
} from './stored-convo.js';

/** The convos of every account, and each account's event log. */
export class ChatStore {
  readonly #convosById = new Map<string, StoredConvo>();
  readonly #logs = new SortedIndex<StoredLog>();
  #latestRevMicroseconds = 0;
  #backdatedTime: Date | undefined;

  /** Runs `write` as if the current time were `timestamp`. */
  backdate<Result>(timestamp: string, write: () => Result): Result {
    this.#backdatedTime = new Date(timestamp);
    try {
      return write();
    } finally {
      this.#backdatedTime = undefined;
    }
  }

  getTime(): DatetimeString {
    return toDatetimeString(this.#backdatedTime ?? new Date());
  }

  /** Revs derive from the time, so a cursor stays valid after a restart of the network. */
  createRev(): string {
    const microseconds = Date.parse(this.getTime()) * 1000;
    this.#latestRevMicroseconds = Math.max(microseconds, this.#latestRevMicroseconds + 1);
    return TID.fromTime(this.#latestRevMicroseconds, 0).toString();
  }

  createConvo(): StoredConvo {
    const rev = this.createRev();
    const convo: StoredConvo = { id: rev, rev, membershipsByDid: new Map(), history: [] };
    this.#convosById.set(convo.id, convo);
    return convo;
  }

  addMembership(convo: StoredConvo, did: DidString, status: Membership['status']): void {
    const rev = this.addLog(convo, { type: 'logBeginConvo' }, [did]);
    convo.membershipsByDid.set(did, { did, status, isMuted: false, joinedRev: rev, readRev: rev });
  }

  /** Logs `event` for `recipientDids`, by default every member. Returns its rev. */
  addLog(
    convo: StoredConvo,
    event: LogEvent,
    recipientDids = [...convo.membershipsByDid.keys()],
  ): string {
    convo.rev = this.createRev();
    for (const did of recipientDids) this.#logs.add(did, { ...event, convo, sortKey: convo.rev });
    return convo.rev;
  }

  /** Oldest first. */
  listLogs(did: DidString): readonly StoredLog[] {
    return this.#logs.list(did);
  }

  listConvos(did: DidString): StoredConvo[] {
    return [...this.#convosById.values()].filter((convo) => convo.membershipsByDid.has(did));
  }

  findConvo(convoId: string): StoredConvo | undefined {
    return this.#convosById.get(convoId);
  }

  findGroupByCode(code: string): GroupConvo | undefined {
    return [...this.#convosById.values()]
      .filter(isGroup)
      .find(({ group }) => group.joinLink?.code === code);
  }
}
