import { open } from 'node:fs/promises';

import { readSession } from '../session/session-store.js';
import { formatPageTime } from '../static-page/page-post.js';
import type { PagePost } from '../static-page/page-post.js';
import { copyPageAssets, renderPage } from '../static-page/page-renderer.js';
import { mapBackupPost } from './backup-post.mapper.js';
import type { PageAuthor } from './backup-post.mapper.js';
import type { BackupJob } from './backup-requests.js';
import type { BackupPart } from './backup.validation.js';

export const POSTS_FILE_NAME = 'posts.jsonl';
const POSTS_PER_PAGE = 500;

function getPageFileName(pageNumber: number): string {
  return pageNumber === 1 ? 'index.html' : `page-${pageNumber}.html`;
}

async function readAuthor(
  { account }: BackupJob,
  mediaPathsByCid: Map<string, string>,
): Promise<PageAuthor> {
  const { session } = await readSession(account.app, account.sessionId);
  const { displayName, handle, avatarUrl } = session.actor;
  // An image URL of the AppView contains the CID of its blob.
  const [, avatarPath] = [...mediaPathsByCid].find(([cid]) => avatarUrl?.includes(cid)) ?? [];
  return { authorName: displayName, handle, avatarPath };
}

/** Writes `index.html` and its following pages from the posts file, one page in memory at a time. */
export async function writeBackupPages(
  job: BackupJob,
  mediaPathsByCid: Map<string, string>,
  includedParts: BackupPart[],
): Promise<void> {
  const { writer, row } = job;
  const author = await readAuthor(job, mediaPathsByCid);
  await copyPageAssets(writer.resolvePath('.'));

  function writePage(pageNumber: number, posts: PagePost[], hasOlderPage: boolean): Promise<void> {
    const html = renderPage('backup', {
      title: `${author.authorName}: Bluesky backup`,
      handle: author.handle,
      time: formatPageTime(row.createdAt),
      includedParts,
      posts,
      newerPageHref: pageNumber > 1 && getPageFileName(pageNumber - 1),
      olderPageHref: hasOlderPage && getPageFileName(pageNumber + 1),
    });
    return writer.writeFile(getPageFileName(pageNumber), [html]);
  }

  const posts: PagePost[] = [];
  let pageNumber = 1;
  const postsFile = await open(writer.resolvePath(POSTS_FILE_NAME));
  try {
    for await (const line of postsFile.readLines()) {
      const post = mapBackupPost(JSON.parse(line), author, mediaPathsByCid);
      if (post) posts.push(post);
      if (posts.length > POSTS_PER_PAGE) {
        await writePage(pageNumber, posts.splice(0, POSTS_PER_PAGE), true);
        pageNumber += 1;
      }
    }
  } finally {
    await postsFile.close();
  }
  await writePage(pageNumber, posts, false);
}
