import { mkdir, rename } from 'node:fs/promises';

import type { CidString } from '@atproto/lex';
import { com } from '@bsky/sdk/lexicons';
import { fileTypeFromFile } from 'file-type';
import pMap from 'p-map';

import { HttpError } from '../../shared/errors/http-error.js';
import { isXrpcResponseError } from '../../shared/errors/xrpc-error.js';
import { createDownloadClient, readAllPages, retryRequest } from './backup-requests.js';
import type { BackupJob } from './backup-requests.js';

const MEDIA_DIRECTORY = 'media';
const BLOB_PAGE_SIZE = 1000;
const MAX_BLOB_COUNT = 200_000;
const DOWNLOAD_CONCURRENCY = 4;

/** The reference PDS reports a lost blob as `InvalidRequest` instead of `BlobNotFound`. */
function isBlobMissing(error: unknown): boolean {
  return (
    isXrpcResponseError(error) &&
    (error.status === 404 || ['BlobNotFound', 'InvalidRequest'].includes(error.error))
  );
}

/** The response is validated, which makes each CID safe as a file name. */
async function listBlobCids(job: BackupJob): Promise<Set<CidString>> {
  const { client, did } = job.account;
  const pagedCids = readAllPages(job, async (cursor) => {
    const params = { did, limit: BLOB_PAGE_SIZE, cursor };
    const page = await client.call(com.atproto.sync.listBlobs, params, { service: null });
    return { items: page.cids, cursor: page.cursor };
  });

  const cids = new Set<CidString>();
  for await (const cid of pagedCids) {
    cids.add(cid);
    if (cids.size > MAX_BLOB_COUNT) {
      throw new HttpError(413, 'PAYLOAD_TOO_LARGE', `The account exceeds ${MAX_BLOB_COUNT} blobs`);
    }
  }
  return cids;
}

/** Returns the blob's path in the backup, or undefined if the hosting server has lost the blob. */
async function downloadBlob(job: BackupJob, cid: CidString): Promise<string | undefined> {
  const { account, writer, signal } = job;
  const untypedPath = `${MEDIA_DIRECTORY}/${cid}`;
  try {
    const { body } = await createDownloadClient(job).getBlobStream(account.did, cid, { signal });
    await writer.writeFile(untypedPath, body);
  } catch (error) {
    if (isBlobMissing(error)) return undefined;
    throw error;
  }

  const fileType = await fileTypeFromFile(writer.resolvePath(untypedPath));
  const mediaPath = `${untypedPath}.${fileType?.ext ?? 'bin'}`;
  await rename(writer.resolvePath(untypedPath), writer.resolvePath(mediaPath));
  return mediaPath;
}

/** Downloads every blob of the account. Returns their paths in the backup by CID. */
export async function collectMedia(job: BackupJob): Promise<Map<string, string>> {
  const { row, writer, signal } = job;
  const cids = await listBlobCids(job);
  await row.update({ mediaCount: cids.size });
  await mkdir(writer.resolvePath(MEDIA_DIRECTORY));

  const pathsByCid = new Map<string, string>();
  async function collectBlob(cid: CidString): Promise<void> {
    const mediaPath = await retryRequest(job, () => downloadBlob(job, cid));
    if (mediaPath) pathsByCid.set(cid, mediaPath);
    await row.increment('processedMediaCount');
  }
  await pMap(cids, collectBlob, { concurrency: DOWNLOAD_CONCURRENCY, signal });

  await row.update({ missingMediaCount: cids.size - pathsByCid.size });
  return pathsByCid;
}
