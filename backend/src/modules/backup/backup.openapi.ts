import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeDownload } from '../../shared/openapi-download.js';
import { describeOperation } from '../../shared/openapi-operation.js';
import { backupSchema } from './backup.validation.js';

export const backupPaths: ZodOpenApiPathsObject = {
  '/backup': {
    post: describeOperation({
      operationId: 'startBackup',
      summary:
        "Start collecting a backup in place of the account's last one, unless one is running",
      response: backupSchema,
    }),
    get: describeOperation({
      operationId: 'getBackup',
      summary: "Read the state of the account's backup, or null if there is none",
      response: backupSchema.nullable(),
    }),
    delete: describeOperation({
      operationId: 'deleteBackup',
      summary: "Cancel and delete the account's backup, which otherwise expires after a day",
    }),
  },
  '/backup/file': {
    get: describeDownload('application/zip', {
      operationId: 'getBackupFile',
      summary: "Download the account's backup once it is ready",
    }),
  },
};
