import { rm } from 'node:fs/promises';

import { lexStringify } from '@atproto/lex';
import type { LexValue } from '@atproto/lex';
import { app, chat, com } from '@bsky/sdk/lexicons';

import { callLeniently } from '../../network/lenient-call.js';
import type { Page } from '../../network/paging.js';
import { readPreferences } from '../../network/preferences.js';
import { hasErrorCode } from '../../shared/errors/to-http-error.js';
import { RepostMuteModel } from '../relationship/repost-mute.model.js';
import { collectMedia } from './backup-media.js';
import { POSTS_FILE_NAME, writeBackupPages } from './backup-pages.js';
import { createDownloadClient, PAGE_SIZE, readAllPages, retryRequest } from './backup-requests.js';
import type { BackupJob } from './backup-requests.js';
import type { BackupPart } from './backup.validation.js';

/** JSON allows the line and paragraph separators unescaped, but line readers split at them. */
async function* formatJsonLines(items: AsyncIterable<LexValue>): AsyncGenerator<string> {
  for await (const item of items) {
    const json = lexStringify(item).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');
    yield `${json}\n`;
  }
}

/** Writes a paged list as the network sent it, unknown fields included. */
function collectList(
  job: BackupJob,
  fileName: string,
  readPage: (cursor: string | undefined) => Promise<Page<LexValue>>,
): Promise<void> {
  return job.writer.writeFile(fileName, formatJsonLines(readAllPages(job, readPage)));
}

function collectRepository(job: BackupJob): Promise<void> {
  const { account, writer, signal } = job;
  return retryRequest(job, async () => {
    const { body } = await createDownloadClient(job).xrpcStream(com.atproto.sync.getRepo, {
      params: { did: account.did },
      service: null,
      signal,
    });
    await writer.writeFile('repository.car', body);
  });
}

async function collectPreferences(job: BackupJob): Promise<void> {
  const preferences = await retryRequest(job, () => readPreferences(job.account));
  await job.writer.writeFile('preferences.json', [lexStringify({ preferences })]);
}

async function collectRepostMutes({ account, writer }: BackupJob): Promise<void> {
  const repostMutes = await RepostMuteModel.findAll({ where: { accountDid: account.did } });
  await writer.writeFile('repost-mutes.json', [JSON.stringify({ repostMutes })]);
}

function collectPosts(job: BackupJob): Promise<void> {
  const { client, did } = job.account;
  return collectList(job, POSTS_FILE_NAME, async (cursor) => {
    const params = {
      repo: did,
      collection: app.bsky.feed.post.$type,
      limit: PAGE_SIZE,
      cursor,
    } as const;
    const page = await callLeniently(client, com.atproto.repo.listRecords, {
      params,
      service: null,
      keepsMalformedItems: true,
    });
    return { items: page.records, cursor: page.cursor };
  });
}

function collectBookmarks(job: BackupJob, fileName: string): Promise<void> {
  return collectList(job, fileName, async (cursor) => {
    const params = { limit: PAGE_SIZE, cursor };
    const page = await callLeniently(job.account.client, app.bsky.bookmark.getBookmarks, {
      params,
      keepsMalformedItems: true,
    });
    return { items: page.bookmarks, cursor: page.cursor };
  });
}

function collectMutes(job: BackupJob, fileName: string): Promise<void> {
  return collectList(job, fileName, async (cursor) => {
    const params = { limit: PAGE_SIZE, cursor };
    const page = await callLeniently(job.account.client, app.bsky.graph.getMutes, {
      params,
      keepsMalformedItems: true,
    });
    return { items: page.mutes, cursor: page.cursor };
  });
}

function collectChats(job: BackupJob, fileName: string): Promise<void> {
  const { account, writer, signal } = job;
  return retryRequest(job, async () => {
    const { body } = await createDownloadClient(job).xrpcStream(chat.bsky.actor.exportAccountData, {
      service: `${account.app.config.network.chatDid}#bsky_chat`,
      signal,
    });
    await writer.writeFile(fileName, body);
  });
}

const OPTIONAL_PARTS: { part: BackupPart; collect: typeof collectChats }[] = [
  { part: 'bookmarks', collect: collectBookmarks },
  { part: 'mutes', collect: collectMutes },
  { part: 'chats', collect: collectChats },
];

/** Services other than the PDS hold these. Their failure must not cost the user the repository. */
async function collectOptionalParts(job: BackupJob): Promise<BackupPart[]> {
  const includedParts: BackupPart[] = [];
  for (const { part, collect } of OPTIONAL_PARTS) {
    try {
      await collect(job, `${part}.jsonl`);
      includedParts.push(part);
    } catch (error) {
      if (hasErrorCode(error, 'INTERNAL_ERROR')) throw error;
      await rm(job.writer.resolvePath(`${part}.jsonl`), { force: true });
      await job.row.update({ missingParts: [...job.row.missingParts, part] });
    }
  }
  return includedParts;
}

export async function collectBackup(job: BackupJob): Promise<void> {
  await collectRepository(job);
  await collectPreferences(job);
  await collectRepostMutes(job);
  await collectPosts(job);
  const includedParts = await collectOptionalParts(job);
  const mediaPathsByCid = await collectMedia(job);
  await writeBackupPages(job, mediaPathsByCid, includedParts);
}
