import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { AppContext } from '../../shared/context.js';
import { formatPageTime } from '../static-page/page-post.js';
import { copyPageAssets, renderPage } from '../static-page/page-renderer.js';
import type { ArchiveContent } from './archive-content.js';
import { ARCHIVE_FILE_NAMES } from './archive.mapper.js';
import type { Archive, ArchiveFormat } from './archive.validation.js';
import { renderThreadImage } from './image/thread-image.js';
import { ImageCopier } from './image-copier.js';
import { mapPageEntry } from './page-entry.mapper.js';
import type { PublicThread } from './public-thread.js';

const MAX_INDENT_LEVEL = 4;

interface ArchiveTarget {
  format: ArchiveFormat;
  url: string;
  createdAt: Date;
  outputDirectory: string;
}

type ArchiveSummary = Pick<
  Archive,
  'authorName' | 'text' | 'postCount' | 'isTruncated' | 'missingImageCount'
>;

function renderThreadPage(
  content: ArchiveContent,
  { focusedPost }: PublicThread,
  url: string,
): string {
  const { author, text } = focusedPost;
  const entry = content.rows.find(({ isFocused }) => isFocused)?.entry;
  const post = entry && 'post' in entry ? entry.post : undefined;
  const photoPath = post?.images[0]?.path;
  const previewPath = photoPath ?? post?.avatarPath;

  return renderPage('archive', {
    ...content,
    url,
    title: `${author.displayName} (@${author.handle}) on Bluesky`,
    description: text,
    previewUrl: previewPath && new URL(previewPath, url).href,
    previewType: photoPath ? 'summary_large_image' : 'summary',
  });
}

/** Creates `outputDirectory` and writes the archive's files into it. */
export async function writeArchive(
  app: AppContext,
  thread: PublicThread,
  { format, url, createdAt, outputDirectory }: ArchiveTarget,
): Promise<ArchiveSummary> {
  const { focusedPost, isTruncated } = thread;
  await mkdir(outputDirectory, { recursive: true });

  const imageCopier = new ImageCopier(app, outputDirectory);
  const rows = await Promise.all(
    thread.rows.map(async ({ entry, depth }) => ({
      entry: await mapPageEntry(
        entry.type === 'post' ? entry.post : undefined,
        imageCopier.resolvePath,
      ),
      indentLevel: Math.min(depth, MAX_INDENT_LEVEL),
      isFocused: entry.uri === focusedPost.uri,
    })),
  );
  const content = { rows, isTruncated, time: formatPageTime(createdAt) };

  const outputFile = path.join(outputDirectory, ARCHIVE_FILE_NAMES[format]);
  if (format === 'html') {
    await copyPageAssets(outputDirectory);
    await writeFile(outputFile, renderThreadPage(content, thread, url));
  } else {
    await writeFile(outputFile, await renderThreadImage(content, outputDirectory));
    await imageCopier.deleteCopies();
  }

  return {
    authorName: focusedPost.author.displayName,
    text: focusedPost.text,
    postCount: rows.filter(({ entry }) => 'post' in entry).length,
    isTruncated,
    missingImageCount: imageCopier.missingCount,
  };
}
