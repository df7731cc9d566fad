import { randomUUID } from 'node:crypto';
import path from 'node:path';

import PQueue from 'p-queue';

import type { StopFunction } from '../../shared/api-module.js';
import type { AccountContext, AppContext } from '../../shared/context.js';
import { deleteDirectory, deleteOrphanDirectories } from '../../shared/data-directory.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { readSession } from '../session/session-store.js';
import { writeArchive } from './archive-writer.js';
import { buildArchiveUrl, mapArchive } from './archive.mapper.js';
import { ArchiveModel } from './archive.model.js';
import type { Archive, ArchiveFormat, ArchiveList, ArchiveRequest } from './archive.validation.js';
import { fetchPublicThread } from './public-thread.js';

const MAX_ARCHIVES_PER_ACCOUNT = 100;
const MAX_POST_COUNTS: Record<ArchiveFormat, number> = { html: 200, image: 20 };

/** Bounds the memory and CPU that image processing takes from other requests. */
const writeQueue = new PQueue({ concurrency: 4 });

function getArchivesDirectory(app: AppContext): string {
  return path.join(app.config.dataDirectory, 'archives');
}

function getArchiveDirectory(app: AppContext, id: string): string {
  return path.join(getArchivesDirectory(app), id);
}

async function assertBelowLimit(accountDid: string): Promise<void> {
  const archiveCount = await ArchiveModel.count({ where: { accountDid } });
  if (archiveCount < MAX_ARCHIVES_PER_ACCOUNT) return;
  throw new HttpError(
    409,
    'ARCHIVE_LIMIT_REACHED',
    `The limit is ${MAX_ARCHIVES_PER_ACCOUNT} archives`,
  );
}

async function deleteStoredArchive(app: AppContext, id: string): Promise<void> {
  await ArchiveModel.destroy({ where: { id } });
  await deleteDirectory(getArchiveDirectory(app, id));
}

export async function createArchive(
  account: AccountContext,
  { rootUri, format }: ArchiveRequest,
): Promise<Archive> {
  const { app, did: accountDid } = account;
  const thread = await fetchPublicThread(account, rootUri, MAX_POST_COUNTS[format]);
  const id = randomUUID();
  const createdAt = new Date();
  const url = buildArchiveUrl(app.config.publicUrl, id, format);
  const outputDirectory = getArchiveDirectory(app, id);

  return writeQueue.add(async () => {
    await assertBelowLimit(accountDid);
    try {
      const summary = await writeArchive(app, thread, { format, url, createdAt, outputDirectory });
      const row = await ArchiveModel.create({
        id,
        accountDid,
        rootUri,
        format,
        createdAt,
        ...summary,
      });
      // Throws if the account's data was deleted while the files were being written.
      await readSession(app, account.sessionId);
      return mapArchive(row, app.config.publicUrl);
    } catch (error) {
      await deleteStoredArchive(app, id);
      throw error;
    }
  });
}

export async function listArchives({ app, did }: AccountContext): Promise<ArchiveList> {
  const rows = await ArchiveModel.findAll({
    where: { accountDid: did },
    order: [['createdAt', 'DESC']],
  });
  return { items: rows.map((row) => mapArchive(row, app.config.publicUrl)) };
}

export async function findArchiveDirectory(app: AppContext, id: string): Promise<string | null> {
  const row = await ArchiveModel.findByPk(id, { attributes: ['id'] });
  return row && getArchiveDirectory(app, row.id);
}

export async function deleteArchive({ app, did }: AccountContext, id: string): Promise<void> {
  const row = await ArchiveModel.findOne({ where: { id, accountDid: did } });
  if (row) await deleteStoredArchive(app, row.id);
}

export async function deleteAccountArchives(accountDid: string, app: AppContext): Promise<void> {
  const rows = await ArchiveModel.findAll({ where: { accountDid } });
  for (const { id } of rows) await deleteStoredArchive(app, id);
}

/** Deletes the files that a killed process left without a row. */
export async function startArchiving(app: AppContext): Promise<StopFunction> {
  const rows = await ArchiveModel.findAll({ attributes: ['id'] });
  await deleteOrphanDirectories(getArchivesDirectory(app), rows);
  return () => writeQueue.onIdle();
}
