import type { Page } from '@playwright/test';

import { createPost } from './network';
import type { TestUser } from './network';

interface PostReference {
  uri: string;
  cid: string;
}

export function createReply(author: TestUser, text: string, parent: PostReference, root = parent) {
  return createPost(author, text, { reply: { parent, root } });
}

/** Creates "Level 1." to "Level length." below `root`, by each of `authors` in turn. */
export async function createReplyChain(authors: TestUser[], root: PostReference, length: number) {
  const replies: PostReference[] = [];
  for (let index = 0; index < length; index += 1) {
    const author = authors[index % authors.length];
    replies.push(await createReply(author, `Level ${index + 1}.`, replies.at(-1) ?? root, root));
  }
  return replies;
}

export async function openThread(page: Page, { uri }: Pick<PostReference, 'uri'>) {
  await page.goto(`/thread?uri=${encodeURIComponent(uri)}`);
}

export async function scrollThread(page: Page, distancePx: number) {
  await page.getByTestId('thread').hover();
  await page.mouse.wheel(0, distancePx);
}
