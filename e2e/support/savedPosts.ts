import { NETWORK_URL } from './environment';
import { createUser, postJson } from './network';
import type { TestUser } from './network';

/** Finds the seed post whose text contains `phrase`. */
export async function findSeedPost(phrase: string) {
  const query = new URLSearchParams({ q: `"${phrase}"`, sort: 'latest' });
  const response = await fetch(`${NETWORK_URL}/xrpc/app.bsky.feed.searchPosts?${query}`);
  const { uri, cid, author } = (await response.json()).posts.at(-1);
  return { uri, cid, authorDid: author.did };
}

export async function savePost(user: TestUser, post: { uri: string; cid: string }) {
  await postJson(`${NETWORK_URL}/xrpc/app.bsky.bookmark.createBookmark`, post, user.accessJwt);
}

/** Creates a user whose Saved posts lists the seed posts that contain `phrases`, in that order. */
export async function createUserWithSavedPosts(...phrases: string[]) {
  const user = await createUser();
  for (const phrase of phrases.toReversed()) await savePost(user, await findSeedPost(phrase));
  return user;
}
