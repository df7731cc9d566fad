import type { Client } from '@atproto/lex';
import pRetry from 'p-retry';

import type { Page } from '../../network/paging.js';
import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { hasErrorCode } from '../../shared/errors/to-http-error.js';
import type { BackupWriter } from './backup-writer.js';
import type { BackupModel } from './backup.model.js';

export const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 20_000;
const RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 250;
const DOWNLOAD_TIMEOUT_MS = 15 * 60_000;

export interface BackupJob {
  account: AccountContext;
  row: BackupModel;
  writer: BackupWriter;
  signal: AbortSignal;
}

/** The client has no size limit of its own, because the writer limits the whole backup. */
export function createDownloadClient({ account }: BackupJob): Client {
  return account.createClient({ timeoutMs: DOWNLOAD_TIMEOUT_MS, maxResponseBytes: Infinity });
}

/** Repeats `request` after an outage, a broken connection or a rate limit, but not a refusal. */
export function retryRequest<Result>(
  { signal }: BackupJob,
  request: () => Promise<Result>,
): Promise<Result> {
  return pRetry(request, {
    signal,
    retries: RETRY_COUNT,
    minTimeout: FIRST_RETRY_DELAY_MS,
    shouldRetry: ({ error }) =>
      hasErrorCode(error, 'UPSTREAM_UNAVAILABLE', 'RATE_LIMITED', 'INTERNAL_ERROR'),
  });
}

/** Yields the items of every page, until the cursor is absent or repeats. */
export async function* readAllPages<Item>(
  job: BackupJob,
  readPage: (cursor: string | undefined) => Promise<Page<Item>>,
): AsyncGenerator<Item> {
  const requestedCursors = new Set<string | undefined>();
  let cursor: string | undefined;
  do {
    if (requestedCursors.size >= MAX_PAGE_COUNT) {
      throw new HttpError(413, 'PAYLOAD_TOO_LARGE', `A list exceeds ${MAX_PAGE_COUNT} pages`);
    }
    requestedCursors.add(cursor);
    const page = await retryRequest(job, () => readPage(cursor));
    yield* page.items;
    cursor = page.cursor;
  } while (cursor && !requestedCursors.has(cursor));
}
