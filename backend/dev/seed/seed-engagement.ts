import { FOLLOW_MINUTES_AGO, getFollows } from './content/graph.js';
import type { Interaction, SeedPost } from './content/post.js';
import { PROFILES } from './content/profiles.js';
import { USERNAMES } from './content/usernames.js';
import { createRandom, type Random } from './random.js';
import type { SeedContext } from './seed-context.js';
import type { PublishedPost } from './seed-posts.js';

const LIKE_PROBABILITY = 0.3;
/** Older posts get totals only, which keeps the record count low. */
const MAX_LIKED_POST_AGE_MINUTES = 2 * 24 * 60;
const REPLY_REACH_RATIO = 0.2;

/** Returns the declared likes plus likes from a sample of the author's followers. */
function generateLikes(post: SeedPost, random: Random): Interaction[] {
  const declaredLikes = post.likes ?? [];
  if (post.minutesAgo > MAX_LIKED_POST_AGE_MINUTES) return declaredLikes;
  const sampledLikes = USERNAMES.filter(
    (actor) =>
      getFollows(actor).includes(post.author) &&
      (FOLLOW_MINUTES_AGO[actor] ?? Infinity) > post.minutesAgo &&
      !declaredLikes.some((like) => like.actor === actor) &&
      random.getNumber(0, 1) < LIKE_PROBABILITY,
  ).map((actor) => ({ actor, minutesAgo: post.minutesAgo * random.getNumber(0.9, 0.99) }));
  return [...declaredLikes, ...sampledLikes].slice(0, post.likeCount);
}

export async function seedEngagement(
  context: SeedContext,
  { post, ref, rootRef }: PublishedPost,
): Promise<void> {
  const random = createRandom(post.text);
  const likes = generateLikes(post, random);
  const reposts = post.reposts ?? [];
  for (const { actor, minutesAgo } of likes) {
    await context.putRecord(actor, 'app.bsky.feed.like', { subject: ref }, { minutesAgo });
  }
  for (const { actor, minutesAgo } of reposts) {
    await context.putRecord(actor, 'app.bsky.feed.repost', { subject: ref }, { minutesAgo });
  }

  const reach =
    Math.sqrt(PROFILES[post.author].followerCount) * (ref === rootRef ? 1 : REPLY_REACH_RATIO);
  const likeCount = post.likeCount ?? Math.round(reach * random.getNumber(0.3, 2.4));
  const repostCount = post.repostCount ?? Math.floor(likeCount * random.getNumber(0.03, 0.18));
  context.target.addEngagement(ref.uri, {
    likeCount: Math.max(0, likeCount - likes.length),
    repostCount: Math.max(0, repostCount - reposts.length),
  });
}
