import { AtUri } from '@atproto/syntax';

import type { StrongRef } from '../network/seed-target.js';
import { buildEmbed, buildMediaEmbed } from './build-embed.js';
import { buildFacets } from './build-facets.js';
import type { SeedPost } from './content/post.js';
import type { SeedContext } from './seed-context.js';

export interface PublishedPost {
  post: SeedPost;
  ref: StrongRef;
  rootRef: StrongRef;
}

const EDIT_DELAY_MINUTES = 2;

export function flattenThreads(
  posts: SeedPost[],
  parent?: SeedPost,
): { post: SeedPost; parent?: SeedPost }[] {
  return posts.flatMap((post) => [{ post, parent }, ...flattenThreads(post.replies ?? [], post)]);
}

/** Renders media concurrently, then writes oldest first so that every reference resolves. */
export async function seedPosts(
  context: SeedContext,
  threadRoots: SeedPost[],
): Promise<PublishedPost[]> {
  const entries = await Promise.all(
    flattenThreads(threadRoots).map(async (entry) => ({
      ...entry,
      media: await buildMediaEmbed(context, entry.post),
    })),
  );
  entries.sort((first, second) => second.post.minutesAgo - first.post.minutesAgo);

  const publishedPosts = new Map<SeedPost, PublishedPost>();
  for (const { post, parent, media } of entries) {
    const publishedParent = parent && publishedPosts.get(parent);
    const fields = {
      text: post.text,
      langs: [post.language ?? 'en'],
      facets: buildFacets(context, post),
      embed: buildEmbed(context, post, media),
      reply: publishedParent && { root: publishedParent.rootRef, parent: publishedParent.ref },
    };
    const ref = await context.putRecord(post.author, 'app.bsky.feed.post', fields, {
      minutesAgo: post.minutesAgo,
    });
    publishedPosts.set(post, { post, ref, rootRef: publishedParent?.rootRef ?? ref });
    if (post.key) context.refsByKey.set(post.key, ref);
  }
  return [...publishedPosts.values()];
}

export async function seedPostGates(
  context: SeedContext,
  { post, ref }: PublishedPost,
): Promise<void> {
  const options = { rkey: new AtUri(ref.uri).rkey, minutesAgo: post.minutesAgo };
  if (post.replyRules) {
    const allow = post.replyRules.map((rule) => ({ $type: `app.bsky.feed.threadgate#${rule}` }));
    await context.putRecord(
      post.author,
      'app.bsky.feed.threadgate',
      { post: ref.uri, allow },
      options,
    );
  }
  if (post.disablesQuotes || post.detachedQuoteKey) {
    const fields = {
      post: ref.uri,
      embeddingRules: post.disablesQuotes ? [{ $type: 'app.bsky.feed.postgate#disableRule' }] : [],
      detachedEmbeddingUris: post.detachedQuoteKey
        ? [context.getRef(post.detachedQuoteKey).uri]
        : [],
    };
    await context.putRecord(post.author, 'app.bsky.feed.postgate', fields, options);
  }
}

export function applyPostState(context: SeedContext, { post, ref }: PublishedPost): void {
  if (post.label) context.target.addLabel(ref.uri, post.label);
  if (post.isEdited) {
    context.target.markPostEdited(
      ref.uri,
      context.getTimestamp(post.minutesAgo - EDIT_DELAY_MINUTES),
    );
  }
  if (post.isDeleted) context.target.deleteRecord(ref.uri);
}
