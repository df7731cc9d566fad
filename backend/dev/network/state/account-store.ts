import { createHash } from 'node:crypto';

import {
  asStringFormat,
  type AtUriString,
  type DatetimeString,
  type DidString,
  type HandleString,
} from '@atproto/lex';
import { InvalidRequestError } from '@atproto/xrpc-server';
import type { app } from '@bsky/sdk/lexicons';

import type { FakeAccountInput } from '../seed-target.js';

const BASE32_ALPHABET = 'abcdefghijklmnopqrstuvwxyz234567';
const PLC_ID_LENGTH = 24;

/** A mute with neither flag covers the whole account. */
interface MuteScope {
  onlyReposts?: boolean;
  onlyQuoteposts?: boolean;
}

interface Bookmark {
  subject: { uri: AtUriString; cid: string };
  createdAt: DatetimeString;
  sortKey: string;
}

export interface Account extends FakeAccountInput {
  did: DidString;
  handle: HandleString;
  appPasswords: { password: string; privileged: boolean }[];
  preferences: app.bsky.actor.defs.Preferences;
  mutesByDid: Map<string, MuteScope>;
  mutedThreadUris: Set<string>;
  /** In ascending `sortKey` order. */
  bookmarksByUri: Map<string, Bookmark>;
  notificationsSeenAt?: DatetimeString;
  /** Followers that have no account on this network. */
  externalFollowerCount: number;
}

function deriveDid(handle: string): DidString {
  const digest = createHash('sha256').update(handle).digest().subarray(0, PLC_ID_LENGTH);
  const characters = Array.from(digest, (byte) => BASE32_ALPHABET[byte % BASE32_ALPHABET.length]);
  return `did:plc:${characters.join('')}`;
}

export class AccountStore {
  readonly #accounts: Account[] = [];
  readonly #accountsByIdentifier = new Map<string, Account>();

  create(input: FakeAccountInput, did = deriveDid(input.handle)): Account {
    const handle = asStringFormat(input.handle.toLowerCase(), 'handle');
    const email = input.email.toLowerCase();
    if (this.find(handle)) throw new InvalidRequestError(`Handle already taken: ${handle}`);
    if (this.find(email)) throw new InvalidRequestError(`Email already taken: ${email}`);

    const account: Account = {
      ...input,
      did,
      handle,
      email,
      appPasswords: [],
      preferences: [],
      mutesByDid: new Map(),
      mutedThreadUris: new Set(),
      bookmarksByUri: new Map(),
      externalFollowerCount: 0,
    };
    this.#accounts.push(account);
    for (const identifier of [did, handle, email])
      this.#accountsByIdentifier.set(identifier, account);
    return account;
  }

  /** `identifier` is a DID, a handle or an email address. */
  find(identifier: string): Account | undefined {
    return this.#accountsByIdentifier.get(identifier.toLowerCase());
  }

  findActive(identifier: string): Account | undefined {
    const account = this.find(identifier);
    return account?.status ? undefined : account;
  }

  /** Throws a 400 with `errorMessage` when no account has `identifier`. */
  get(identifier: string, errorMessage = `Could not find repo: ${identifier}`): Account {
    const account = this.find(identifier);
    if (!account) throw new InvalidRequestError(errorMessage);
    return account;
  }

  listActive(): Account[] {
    return this.#accounts.filter((account) => !account.status);
  }
}
