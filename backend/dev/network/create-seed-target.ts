import { TID } from '@atproto/common-web';
import { asStringFormat, currentDatetimeString, l, type BlobRef } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { addBookmark } from './appview/bookmark-methods.js';
import { detectMimeType } from './mime-type.js';
import { assertValidRecord } from './pds/record-validation.js';
import type { FakeRecordInput, SeedTarget, StrongRef } from './seed-target.js';
import { LABELER_DID } from './service-dids.js';
import type { NetworkState } from './state/network-state.js';
import { buildStoredRecord, type StoredRecord } from './state/stored-record.js';

function getRecord(state: NetworkState, uri: string): StoredRecord {
  const record = state.records.get(uri);
  if (!record) throw new Error(`No record has uri ${uri}`);
  return record;
}

async function putRecord(state: NetworkState, input: FakeRecordInput): Promise<StrongRef> {
  const { collection, rkey = TID.nextStr() } = input;
  const value = l.lexMap().validate({ $type: collection, ...input.record });
  assertValidRecord(collection, value);

  const { did } = state.accounts.get(input.did);
  const record = await buildStoredRecord({ did, collection, rkey }, value);
  state.records.put(record);
  return { uri: record.uri, cid: record.cid };
}

async function putPoster(state: NetworkState, did: string, bytes: Uint8Array): Promise<string> {
  const { ref } = await state.blobs.put(did, {
    bytes: Buffer.from(bytes),
    mimeType: await detectMimeType(bytes),
  });
  return ref.toString();
}

export function createSeedTarget(state: NetworkState): SeedTarget {
  const { accounts } = state;
  return {
    chat: state.chat,
    createAccount: (input) => Promise.resolve(accounts.create(input).did),
    setAccountStatus(did, status) {
      accounts.get(did).status = status;
    },
    putRecord: (input) => putRecord(state, input),
    deleteRecord(uri) {
      state.records.delete(uri);
    },
    markPostEdited(postUri, editedAt) {
      getRecord(state, postUri).editedAt = asStringFormat(editedAt, 'datetime');
    },
    async putBlob(did, bytes, mimeType, posterBytes): Promise<BlobRef> {
      const posterCid = posterBytes && (await putPoster(state, did, posterBytes));
      return state.blobs.put(did, { bytes: Buffer.from(bytes), mimeType, posterCid });
    },
    putPreferences(did, preferences) {
      accounts.get(did).preferences = app.bsky.actor.defs.preferences.parse(preferences);
    },
    addEngagement(postUri, counts) {
      const { likeCount = 0, repostCount = 0 } = state.externalEngagementByUri.get(postUri) ?? {};
      state.externalEngagementByUri.set(postUri, {
        likeCount: likeCount + counts.likeCount,
        repostCount: repostCount + counts.repostCount,
      });
    },
    addFollowerCount(did, followerCount) {
      accounts.get(did).externalFollowerCount += followerCount;
    },
    muteActor(did, targetDid) {
      accounts.get(did).mutesByDid.set(targetDid, {});
    },
    addBookmark(did, { uri, cid }) {
      addBookmark(accounts.get(did), { uri: asStringFormat(uri, 'at-uri'), cid });
    },
    addLabel(subject, value, labelerDid = LABELER_DID) {
      const label = {
        src: asStringFormat(labelerDid, 'did'),
        uri: asStringFormat(subject, 'uri'),
        val: value,
        cts: currentDatetimeString(),
      };
      state.labelsBySubject.set(subject, [...(state.labelsBySubject.get(subject) ?? []), label]);
    },
    defineFeed(generatorUri, includesPost) {
      state.feedPredicatesByUri.set(generatorUri, includesPost);
    },
    addTrend(trend) {
      state.trends.push(trend);
    },
    addNotification(recipientDid, recordUri, reason) {
      state.notifications.add(getRecord(state, recordUri), { recipientDid, reason });
    },
    setNotificationsSeenAt(did, seenAt) {
      accounts.get(did).notificationsSeenAt = asStringFormat(seenAt, 'datetime');
    },
    addWebPage(page) {
      state.webPagesByUrl.set(new URL(page.url).href, page);
    },
    addShortLink(code, url) {
      state.shortLinksByCode.set(code, url);
    },
  };
}
