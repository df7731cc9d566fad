import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { asStringFormat } from '@atproto/lex';
import type { DidString } from '@atproto/lex';
import sharp from 'sharp';

import { addMessage, createDirectConvo } from '../network/chat/convo-writes.js';
import { createGroup, createJoinLink } from '../network/chat/group-writes.js';
import type { SeedTarget } from '../network/seed-target.js';
import { CLIP_PATH } from '../seed/clip/clip.js';
import { seedPosts } from './seed-posts.js';
import { getSize, WORKLOAD_KEYWORD, WORKLOAD_PASSWORD } from './workload.js';
import type { Workload } from './workload.js';

const EMBEDDED_IMAGE_PIXEL_COUNT = 120_000;

function generateId(): string {
  return randomBytes(4).toString('hex');
}

function renderPhoto(pixelCount: number): Promise<Buffer> {
  const height = Math.round(Math.sqrt((pixelCount * 3) / 4));
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  return sharp({ create: { width: 200, height: 150, channels: 3, background: 'white', noise } })
    .resize({ height })
    .jpeg()
    .toBuffer();
}

export async function createWorkloadAccount(
  target: SeedTarget,
): Promise<{ handle: string; did: DidString }> {
  const handle = `user-${generateId()}.test`;
  const email = `${handle}@dogear.example.com`;
  const did = await target.createAccount({ handle, email, password: WORKLOAD_PASSWORD });
  return { handle, did: asStringFormat(did, 'did') };
}

async function createMutualFollower(
  target: SeedTarget,
  accountDid: string,
  avatarBytes: Uint8Array,
): Promise<DidString> {
  const { did, handle } = await createWorkloadAccount(target);
  const avatar = await target.putBlob(did, avatarBytes, 'image/jpeg');
  const recordsByCollection = {
    'app.bsky.actor.profile': { displayName: `${WORKLOAD_KEYWORD} ${handle}`, avatar },
    'chat.bsky.actor.declaration': { allowIncoming: 'all' },
  };
  for (const [collection, record] of Object.entries(recordsByCollection)) {
    await target.putRecord({ did, collection, rkey: 'self', record });
  }

  const collection = 'app.bsky.graph.follow';
  const createdAt = new Date().toISOString();
  await target.putRecord({ did, collection, record: { subject: accountDid, createdAt } });
  await target.putRecord({ did: accountDid, collection, record: { subject: did, createdAt } });
  return did;
}

/** Returns the URIs of the saved feeds. */
async function seedPreferences(target: SeedTarget, did: string, scale: number): Promise<string[]> {
  const record = { did, displayName: WORKLOAD_KEYWORD, createdAt: new Date().toISOString() };
  const feedUris: string[] = [];
  while (feedUris.length < getSize('savedFeedCount', scale)) {
    const { uri } = await target.putRecord({ did, collection: 'app.bsky.feed.generator', record });
    target.defineFeed(uri, () => true);
    feedUris.push(uri);
  }

  const savedFeeds = feedUris.map((value) => ({ id: value, type: 'feed', value, pinned: true }));
  const mutedWords = Array.from({ length: getSize('mutedWordCount', scale) }, () => ({
    value: generateId(),
    targets: ['content', 'tag'],
  }));
  target.putPreferences(did, [
    { $type: 'app.bsky.actor.defs#savedFeedsPrefV2', items: savedFeeds },
    { $type: 'app.bsky.actor.defs#mutedWordsPref', items: mutedWords },
  ]);
  return feedUris;
}

/** Returns the id of the conversation. */
function seedDirectChat(
  { chat }: SeedTarget,
  senderDid: DidString,
  recipientDid: DidString,
  messageCount: number,
): string {
  const convo = createDirectConvo(chat, senderDid, { did: recipientDid, status: 'accepted' });
  while (convo.history.length < messageCount) {
    addMessage(chat, convo, { senderDid, input: { text: WORKLOAD_KEYWORD } });
  }
  return convo.id;
}

/** Returns the code of the invite. */
function seedInvite({ chat }: SeedTarget, ownerDid: DidString): string {
  const group = createGroup(chat, { name: WORKLOAD_KEYWORD, ownerDid }, []);
  const settings = { code: generateId(), joinRule: 'anyone', requireApproval: true };
  return createJoinLink(chat, group, settings).code;
}

function addJoinRequest({ chat }: SeedTarget, convoId: string, did: string): void {
  chat
    .findConvo(convoId)
    ?.group?.joinRequestTimesByDid.set(asStringFormat(did, 'did'), chat.getTime());
}

/** Seeds an account that has `scale` times the usual amount of everything. */
export async function seedWorkload(target: SeedTarget, scale: number): Promise<Workload> {
  const { handle, did } = await createWorkloadAccount(target);
  const imageBytes = await renderPhoto(EMBEDDED_IMAGE_PIXEL_COUNT);

  const contactDid = await createMutualFollower(target, did, imageBytes);
  const followedDids = [contactDid];
  while (followedDids.length < getSize('followCount', scale)) {
    followedDids.push(await createMutualFollower(target, did, imageBytes));
  }
  for (const senderDid of followedDids.slice(1, getSize('conversationCount', scale))) {
    seedDirectChat(target, senderDid, did, 1);
  }

  const text = WORKLOAD_KEYWORD;
  const webPageUrl = `https://recipes.example.com/${text}`;
  const shortLinkCode = generateId();
  target.addWebPage({ url: webPageUrl, title: text, description: text, imageBytes });
  target.addShortLink(shortLinkCode, webPageUrl);
  target.addTrend({ topic: text, displayName: text, link: `/hashtag/${text}` });

  const participants = { scale, did, followedDids, contactDid };
  return {
    ...participants,
    ...(await seedPosts(target, participants, imageBytes)),
    handle,
    webPageUrl,
    shortLinkCode,
    feedUris: await seedPreferences(target, did, scale),
    convoId: seedDirectChat(target, contactDid, did, getSize('messageCount', scale)),
    inviteCode: seedInvite(target, contactDid),
    addJoinRequest: (convoId, requesterDid) => addJoinRequest(target, convoId, requesterDid),
    photo: new Blob([await renderPhoto(getSize('photoPixelCount', scale))]),
    video: new Blob([await readFile(CLIP_PATH)]),
  };
}
