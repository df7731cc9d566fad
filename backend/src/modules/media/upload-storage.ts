import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer, { diskStorage, MulterError } from 'multer';

import type { StopFunction } from '../../shared/api-module.js';
import type { AppContext } from '../../shared/context.js';
import { deleteDirectory } from '../../shared/data-directory.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { getAppContext } from '../../shared/request-context.js';

const MAX_FILE_BYTES = 100 * 1024 * 1024;

export type UploadedFile = Pick<Express.Multer.File, 'path' | 'size' | 'mimetype'>;

function getUploadDirectory(app: AppContext): string {
  return path.join(app.config.dataDirectory, 'uploads');
}

const parseMultipartBody = promisify(
  multer({
    storage: diskStorage({
      destination: (request, _file, callback) => {
        callback(null, getUploadDirectory(getAppContext(request)));
      },
    }),
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 10_000 },
  }).single('file'),
);

function throwMultipartError(cause: unknown): never {
  if (cause instanceof MulterError && cause.code === 'LIMIT_FILE_SIZE') {
    throw new HttpError(413, 'VIDEO_TOO_LARGE', `file exceeds ${MAX_FILE_BYTES} bytes`);
  }
  const isDiskError = cause instanceof Error && 'syscall' in cause;
  if (isDiskError) throw cause;
  throw new HttpError(400, 'INVALID_REQUEST', 'Expected a multipart body with one field "file"', {
    cause,
  });
}

/** Streams the multipart field `file` to disk, and deletes it once `processFile` has settled. */
export async function receiveFile<Result>(
  request: Request,
  response: Response,
  processFile: (file: UploadedFile) => Promise<Result>,
): Promise<Result> {
  await parseMultipartBody(request, response).catch(throwMultipartError);
  const { file } = request;
  if (!file) throw new HttpError(400, 'INVALID_REQUEST', 'The multipart field "file" is missing');

  try {
    return await processFile(file);
  } finally {
    await rm(file.path, { force: true });
  }
}

/** Starts with an empty directory, since a crash leaves the uploads in progress behind. */
export async function prepareUploadDirectory(app: AppContext): Promise<StopFunction> {
  const directory = getUploadDirectory(app);
  await deleteDirectory(directory);
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return () => undefined;
}
