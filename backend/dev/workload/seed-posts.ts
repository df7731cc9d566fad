import type { BlobRef } from '@atproto/lex';

import type { SeedTarget, StrongRef } from '../network/seed-target.js';
import { getSize, WORKLOAD_KEYWORD } from './workload.js';
import type { TimelinePost, Workload } from './workload.js';

const POST_INTERVAL_MS = 10_000;
const REPOST_INTERVAL = 7;
const TAG = `#${WORKLOAD_KEYWORD}`;
const TEXT = `${TAG} ${'Seville oranges are in season, so the kitchen smells of peel. '.repeat(3)}`;
const FACETS = [
  {
    index: { byteStart: 0, byteEnd: TAG.length },
    features: [{ $type: 'app.bsky.richtext.facet#tag', tag: WORKLOAD_KEYWORD }],
  },
];

type Participants = Pick<Workload, 'scale' | 'did' | 'followedDids' | 'contactDid'>;

/** Returns the fields of a plain post, a photo post, a link post, a quote and a reply. */
function listPostVariants(image: BlobRef, earlierPost: StrongRef): object[] {
  const reference = { uri: earlierPost.uri, cid: earlierPost.cid };
  const photo = { image, alt: TEXT, aspectRatio: { width: 4, height: 3 } };
  const uri = `https://example.com/${earlierPost.cid}`;
  const external = { uri, title: TAG, description: TEXT, thumb: image };
  return [
    {},
    { embed: { $type: 'app.bsky.embed.images', images: [photo, photo] } },
    { embed: { $type: 'app.bsky.embed.external', external } },
    { embed: { $type: 'app.bsky.embed.record', record: reference } },
    { reply: { root: reference, parent: reference } },
  ];
}

/** Seeds the account's history, then its root post with its thread, then the unread posts. */
export async function seedPosts(
  target: SeedTarget,
  { scale, did, followedDids, contactDid }: Participants,
  imageBytes: Uint8Array,
): Promise<Pick<Workload, 'rootPost' | 'unreadPosts'>> {
  const image = await target.putBlob(did, imageBytes, 'image/jpeg');
  const getAuthorDid = (index: number): string => followedDids[index % followedDids.length] ?? did;
  let timeMs = Date.now() - 20 * 60 * 60_000;

  async function createRecord(
    authorDid: string,
    type: string,
    fields: object,
  ): Promise<TimelinePost> {
    timeMs += POST_INTERVAL_MS;
    const createdAt = new Date(timeMs).toISOString();
    const input = { did: authorDid, collection: `app.bsky.feed.${type}` };
    const reference = await target.putRecord({ ...input, record: { createdAt, ...fields } });
    return { ...reference, sortedAt: createdAt };
  }

  function createPost(authorDid: string, fields?: object): Promise<TimelinePost> {
    return createRecord(authorDid, 'post', {
      text: TEXT,
      facets: FACETS,
      langs: ['en'],
      ...fields,
    });
  }

  let rootPost = await createPost(did);
  for (let index = 1; index < getSize('ownPostCount', scale); index += 1) {
    rootPost = await createPost(did, listPostVariants(image, rootPost)[index % 2]);
  }

  const subject = { uri: rootPost.uri, cid: rootPost.cid };
  for (let index = 0; index < getSize('replyCount', scale); index += 1) {
    await createPost(getAuthorDid(index), { reply: { root: subject, parent: subject } });
  }
  for (const authorDid of followedDids.slice(0, getSize('engagementCount', scale))) {
    const embed = { $type: 'app.bsky.embed.record', record: subject };
    const { uri, cid } = await createPost(authorDid, { embed });
    await createRecord(authorDid, 'like', { subject });
    await createRecord(authorDid, 'repost', { subject });
    await createRecord(contactDid, 'like', { subject: { uri, cid } });
    target.addBookmark(did, { uri, cid });
  }

  const unreadPosts: TimelinePost[] = [];
  for (let index = 0; index < getSize('unreadPostCount', scale); index += 1) {
    const variants = listPostVariants(image, unreadPosts.at(-1) ?? rootPost);
    const post = await createPost(getAuthorDid(index), variants[index % variants.length]);
    unreadPosts.push(post);
    if (index % REPOST_INTERVAL === 0) {
      const { uri, cid } = post;
      await createRecord(getAuthorDid(index + 1), 'repost', { subject: { uri, cid } });
    }
  }
  return { rootPost, unreadPosts };
}
