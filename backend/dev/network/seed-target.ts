import type { BlobRef } from '@atproto/lex';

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
  rkey: string;
  /** Indexed at its own `createdAt`. */
  record: Record<string, unknown>;
}

/** Direct writes to the fake network's state, for the seed. Equal input gives equal identifiers. */
export interface SeedTarget {
  /** Returns the DID. */
  createAccount(input: FakeAccountInput): Promise<string>;
  putRecord(input: FakeRecordInput): Promise<StrongRef>;
  /** A `video/mp4` blob is also served as an HLS playlist, with `posterBytes` as its thumbnail. */
  putBlob(did: string, bytes: Uint8Array, mimeType: string, posterBytes?: Uint8Array): Promise<BlobRef>;
  putPreferences(did: string, preferences: Record<string, unknown>[]): void;
  /** Adds to a post's totals, standing for accounts outside the seed. */
  addEngagement(postUri: string, counts: { likeCount: number; repostCount: number }): void;
  addFollowerCount(did: string, followerCount: number): void;
  muteActor(did: string, targetDid: string): void;
  addBookmark(did: string, post: StrongRef): void;
  /** Applies a label from the default labeler to a post URI or a DID. */
  addLabel(subject: string, value: string): void;
  /** Makes a feed generator serve the posts that `includesPost` accepts, newest first. */
  defineFeed(generatorUri: string, includesPost: (post: { uri: string; text: string }) => boolean): void;
  addTrend(trend: { topic: string; displayName: string; link: string }): void;
  setNotificationsSeenAt(did: string, seenAt: string): void;
  /** Serves a page with Open Graph tags at `url`, for link cards. */
  addWebPage(page: { url: string; title: string; description: string; imageBytes?: Uint8Array }): void;
}
