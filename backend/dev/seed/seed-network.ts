import type { SeedTarget, StrongRef } from '../network/seed-target.js';
import { generateHistory } from './content/history/generate-history.js';
import { TRENDS } from './content/trends.js';
import { type SeedWebPage, WEB_PAGES } from './content/web-pages.js';
import { WRITTEN_POSTS } from './content/written-posts.js';
import { seedAccounts, seedGraph, seedProfiles } from './seed-accounts.js';
import { seedChats } from './seed-chats.js';
import { SeedContext, type SeedOptions } from './seed-context.js';
import { seedEngagement } from './seed-engagement.js';
import {
  defineFeedContents,
  seedFeedGenerators,
  seedLists,
  seedStarterPack,
} from './seed-feeds.js';
import { applyPostState, seedPostGates, seedPosts } from './seed-posts.js';
import { seedViewers } from './seed-viewers.js';

export interface SeedResult {
  didsByHandle: Map<string, string>;
  postsByKey: Map<string, StrongRef>;
}

async function seedWebPages(context: SeedContext): Promise<void> {
  for (const { picture, ...page } of Object.values<SeedWebPage>(WEB_PAGES)) {
    context.target.addWebPage({
      ...page,
      imageBytes: picture && (await context.renderPicture(picture)),
    });
  }
}

function seedTrends(context: SeedContext): void {
  for (const { hashtag, displayName } of TRENDS) {
    context.target.addTrend({ topic: hashtag, displayName, link: `/hashtag/${hashtag}` });
  }
}

/** Fills an empty network. Equal `seededAt` values give equal DIDs, URIs and CIDs. */
export async function seedNetwork(target: SeedTarget, options: SeedOptions): Promise<SeedResult> {
  const context = new SeedContext(target, options);
  await seedAccounts(context);
  await seedGraph(context);
  await seedFeedGenerators(context);
  await seedLists(context);
  await seedStarterPack(context);

  const posts = await seedPosts(context, [...generateHistory(), ...WRITTEN_POSTS]);
  await seedProfiles(context);
  await seedWebPages(context);
  defineFeedContents(context, posts);
  seedTrends(context);
  seedViewers(context);
  for (const post of posts) {
    await seedEngagement(context, post);
    await seedPostGates(context, post);
    applyPostState(context, post);
  }
  await seedChats(context);

  return {
    didsByHandle: context.didsByHandle,
    postsByKey: new Map(posts.flatMap(({ post, ref }) => (post.key ? [[post.key, ref]] : []))),
  };
}
