import type { BlobRef } from '@atproto/lex';

import type { ChatStore } from './chat/chat-store.js';

export interface StrongRef {
  uri: string;
  cid: string;
}

export interface FakeAccountInput {
  handle: string;
  email: string;
  password: string;
  /** When set, signing in with `password` also requires this emailed code. */
  authFactorToken?: string;
  /** When false, `password` acts as an app password without direct messages. */
  hasChatAccess?: boolean;
  status?: 'takendown' | 'deactivated';
}

export interface FakeRecordInput {
  did: string;
  collection: string;
  /** Defaults to a new TID. */
  rkey?: string;
  /** Indexed at its own `createdAt`. */
  record: Record<string, unknown>;
}

export interface FakeWebPage {
  url: string;
  title: string;
  description: string;
  imageBytes?: Uint8Array;
}

export interface FakeTrend {
  topic: string;
  displayName: string;
  link: string;
}

export type FeedPredicate = (post: { uri: string; text: string }) => boolean;

/** Direct writes to the fake network's state, for the seed and tests. Equal input gives equal identifiers. */
export interface SeedTarget {
  /** For the functions of `chat/convo-writes.ts` and `chat/group-writes.ts`. */
  chat: ChatStore;
  /** Returns the DID. */
  createAccount(input: FakeAccountInput): Promise<string>;
  /** Omit `status` to reactivate the account. */
  setAccountStatus(did: string, status?: FakeAccountInput['status']): void;
  putRecord(input: FakeRecordInput): Promise<StrongRef>;
  deleteRecord(uri: string): void;
  markPostEdited(postUri: string, editedAt: string): void;
  /** A `video/mp4` blob is also served as an HLS playlist, with `posterBytes` as its thumbnail. */
  putBlob(
    did: string,
    bytes: Uint8Array,
    mimeType: string,
    posterBytes?: Uint8Array,
  ): Promise<BlobRef>;
  putPreferences(did: string, preferences: Record<string, unknown>[]): void;
  /** Adds to a post's totals, standing for accounts outside the seed. */
  addEngagement(postUri: string, counts: { likeCount: number; repostCount: number }): void;
  addFollowerCount(did: string, followerCount: number): void;
  muteActor(did: string, targetDid: string): void;
  addBookmark(did: string, post: StrongRef): void;
  /** Labels a post URI or a DID. `labelerDid` defaults to the network's own labeler. */
  addLabel(subject: string, value: string, labelerDid?: string): void;
  /** Makes a feed generator serve the posts that `includesPost` accepts, newest first. */
  defineFeed(generatorUri: string, includesPost: FeedPredicate): void;
  addTrend(trend: FakeTrend): void;
  /** Notifies `did` of an existing record, for a `reason` that no record produces. */
  addNotification(did: string, recordUri: string, reason: string): void;
  setNotificationsSeenAt(did: string, seenAt: string): void;
  /** Serves a page with Open Graph tags at `url`, for link cards. */
  addWebPage(page: FakeWebPage): void;
  /** Makes `https://go.bsky.app/<code>` resolve to `url`. */
  addShortLink(code: string, url: string): void;
}
