import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeDownload } from '../../shared/openapi-download.js';
import { describeOperation } from '../../shared/openapi-operation.js';
import {
  archiveFileParamsSchema,
  archiveListSchema,
  archiveParamsSchema,
  archiveRequestSchema,
  archiveSchema,
} from './archive.validation.js';

export const archivePaths: ZodOpenApiPathsObject = {
  '/archives': {
    post: describeOperation({
      operationId: 'createArchive',
      summary: 'Copy a thread to a public page or image',
      body: archiveRequestSchema,
      response: archiveSchema,
    }),
    get: describeOperation({
      operationId: 'listArchives',
      summary: "List all of the account's archives, newest first",
      response: archiveListSchema,
    }),
  },
  '/archives/{id}': {
    delete: describeOperation({
      operationId: 'deleteArchive',
      summary: "Delete one of the account's archives, if it exists",
      params: archiveParamsSchema,
    }),
  },
  '/archives/{id}/{fileName}': {
    get: describeDownload('*/*', {
      operationId: 'getArchiveFile',
      summary: "Read an archive's page, image or asset",
      params: archiveFileParamsSchema,
      isPublic: true,
    }),
  },
};
