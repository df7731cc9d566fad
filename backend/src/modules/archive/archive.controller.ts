import type { Request, Response } from 'express';

import { getAccountContext, getAppContext } from '../../shared/request-context.js';
import { renderPage } from '../static-page/page-renderer.js';
import * as archiveService from './archive.service.js';
import {
  archiveFileParamsSchema,
  archiveParamsSchema,
  archiveRequestSchema,
} from './archive.validation.js';

const PUBLIC_FILE_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; img-src 'self'; font-src 'self'; style-src 'self' 'unsafe-inline'; base-uri 'none'; form-action 'none'",
  'X-Robots-Tag': 'noindex',
  // Caches revalidate, so a deleted archive disappears at once.
  'Cache-Control': 'no-cache',
};

export async function createArchive(request: Request, response: Response): Promise<void> {
  const archiveRequest = archiveRequestSchema.parse(request.body);
  response.json(await archiveService.createArchive(getAccountContext(request), archiveRequest));
}

export async function listArchives(request: Request, response: Response): Promise<void> {
  response.json(await archiveService.listArchives(getAccountContext(request)));
}

export async function deleteArchive(request: Request, response: Response): Promise<void> {
  const { id } = archiveParamsSchema.parse(request.params);
  await archiveService.deleteArchive(getAccountContext(request), id);
  response.status(204).end();
}

export async function sendArchiveFile(request: Request, response: Response): Promise<void> {
  const { id, fileName } = archiveFileParamsSchema.parse(request.params);
  const directory = await archiveService.findArchiveDirectory(getAppContext(request), id);
  response.set(PUBLIC_FILE_HEADERS);
  if (directory) response.sendFile(fileName, { root: directory });
  else response.status(404).send(renderPage('archive-not-found', {}));
}
