import type { AtUriString } from '@atproto/lex';
import type { app } from '@bsky/sdk/lexicons';

import { getQuotedUri, listMentionedDids } from './post-content.js';
import { SortedIndex } from './sorted-index.js';
import {
  getUriAuthority,
  isRecordOf,
  type PostRecord,
  type StoredRecord,
} from './stored-record.js';

type ActivitySubscription = app.bsky.notification.defs.ActivitySubscription;

interface NotificationTarget {
  recipientDid: string;
  reason: string;
  reasonSubject?: AtUriString;
}

export interface StoredNotification extends NotificationTarget {
  record: StoredRecord;
  sortKey: string;
}

function listAuthorTarget(
  reason: string,
  subjectUri: AtUriString | undefined,
): NotificationTarget[] {
  if (!subjectUri) return [];
  return [{ recipientDid: getUriAuthority(subjectUri), reason, reasonSubject: subjectUri }];
}

export class NotificationStore {
  readonly #index = new SortedIndex<StoredNotification>();
  readonly #recipientsByRecordUri = new Map<string, Set<string>>();
  readonly #subscriptionsByAuthor = new Map<string, Map<string, ActivitySubscription>>();

  /** Oldest first. */
  list(recipientDid: string): readonly StoredNotification[] {
    return this.#index.list(recipientDid);
  }

  /** A record notifies a recipient once: a later call replaces the reason. */
  add(record: StoredRecord, target: NotificationTarget): void {
    const recipients = this.#recipientsByRecordUri.get(record.uri) ?? new Set();
    this.#recipientsByRecordUri.set(record.uri, recipients.add(target.recipientDid));
    this.#index.add(target.recipientDid, { ...target, record, sortKey: record.sortKey });
  }

  addForRecord(record: StoredRecord): void {
    for (const target of this.#listTargets(record)) {
      if (target.recipientDid !== record.did) this.add(record, target);
    }
  }

  removeForRecord(record: StoredRecord): void {
    for (const recipientDid of this.#recipientsByRecordUri.get(record.uri) ?? []) {
      this.#index.remove(recipientDid, record.sortKey);
    }
    this.#recipientsByRecordUri.delete(record.uri);
  }

  putSubscription(
    subscriberDid: string,
    authorDid: string,
    subscription: ActivitySubscription,
  ): void {
    const subscriptions =
      this.#subscriptionsByAuthor.get(authorDid) ?? new Map<string, ActivitySubscription>();
    this.#subscriptionsByAuthor.set(authorDid, subscriptions.set(subscriberDid, subscription));
  }

  /** Lists targets in ascending precedence. */
  #listTargets(record: StoredRecord): NotificationTarget[] {
    if (isRecordOf(record, 'app.bsky.feed.post')) return this.#listPostTargets(record);
    if (isRecordOf(record, 'app.bsky.feed.like')) {
      const { subject, via } = record.value;
      return [
        ...listAuthorTarget('like-via-repost', via?.uri),
        ...listAuthorTarget('like', subject.uri),
      ];
    }
    if (isRecordOf(record, 'app.bsky.feed.repost')) {
      const { subject, via } = record.value;
      return [
        ...listAuthorTarget('repost-via-repost', via?.uri),
        ...listAuthorTarget('repost', subject.uri),
      ];
    }
    if (isRecordOf(record, 'app.bsky.graph.follow')) {
      return [{ recipientDid: record.value.subject, reason: 'follow' }];
    }
    if (isRecordOf(record, 'app.bsky.graph.verification')) {
      return [{ recipientDid: record.value.subject, reason: 'verified' }];
    }
    if (isRecordOf(record, 'app.bsky.actor.profile')) {
      return listAuthorTarget('starterpack-joined', record.value.joinedViaStarterPack?.uri);
    }
    return [];
  }

  #listPostTargets(post: PostRecord): NotificationTarget[] {
    const { reply } = post.value;
    const subscriberTargets = [...(this.#subscriptionsByAuthor.get(post.did) ?? [])]
      .filter(([, subscription]) => (reply ? subscription.reply : subscription.post))
      .map(([recipientDid]) => ({ recipientDid, reason: 'subscribed-post' }));
    return [
      ...subscriberTargets,
      ...listMentionedDids(post).map((recipientDid) => ({ recipientDid, reason: 'mention' })),
      ...listAuthorTarget('quote', getQuotedUri(post)),
      ...listAuthorTarget('reply', reply?.parent.uri),
    ];
  }
}
