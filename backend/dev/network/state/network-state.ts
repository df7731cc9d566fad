import type { UriString } from '@atproto/lex';
import type { com } from '@bsky/sdk/lexicons';

import { ChatStore } from '../chat/chat-store.js';
import { FaultRegistry } from '../faults/fault-registry.js';
import type { FakeTrend, FakeWebPage, FeedPredicate } from '../seed-target.js';
import { AccountStore } from './account-store.js';
import { BlobStore } from './blob-store.js';
import { NotificationStore } from './notification-store.js';
import { RecordStore } from './record-store.js';

export type ModerationReport = com.atproto.moderation.createReport.$OutputBody;

export interface NetworkState {
  /** The origin of the PDS and of every other service. */
  url: UriString;
  accounts: AccountStore;
  records: RecordStore;
  blobs: BlobStore;
  notifications: NotificationStore;
  chat: ChatStore;
  faults: FaultRegistry;
  /** The epoch milliseconds from which each rotated or deleted refresh token is refused. */
  revocationTimesByTokenId: Map<string, number>;
  labelsBySubject: Map<string, com.atproto.label.defs.Label[]>;
  /** Likes and reposts that have no record on this network. */
  externalEngagementByUri: Map<string, { likeCount: number; repostCount: number }>;
  feedPredicatesByUri: Map<string, FeedPredicate>;
  trends: FakeTrend[];
  reports: ModerationReport[];
  webPagesByUrl: Map<string, FakeWebPage>;
  shortLinksByCode: Map<string, string>;
}

export function createNetworkState(url: UriString): NetworkState {
  const notifications = new NotificationStore();
  return {
    url,
    accounts: new AccountStore(),
    records: new RecordStore(notifications),
    blobs: new BlobStore(),
    notifications,
    chat: new ChatStore(),
    faults: new FaultRegistry(),
    revocationTimesByTokenId: new Map(),
    labelsBySubject: new Map(),
    externalEngagementByUri: new Map(),
    feedPredicatesByUri: new Map(),
    trends: [],
    reports: [],
    webPagesByUrl: new Map(),
    shortLinksByCode: new Map(),
  };
}
