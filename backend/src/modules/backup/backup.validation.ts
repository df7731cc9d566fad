import { z } from 'zod';

import { timestampSchema } from '../../shared/common.validation.js';

const backupPartSchema = z.enum(['bookmarks', 'mutes', 'chats']).meta({ id: 'BackupPart' });

export const backupSchema = z
  .object({
    status: z.enum(['collecting', 'ready', 'failed']),
    mediaCount: z.number(),
    processedMediaCount: z.number(),
    missingMediaCount: z.number().describe('Blobs that the hosting server lists but has lost'),
    missingParts: z.array(backupPartSchema).describe('Parts that the network did not supply'),
    sizeBytes: z.number().describe('Size of the ZIP file, once ready'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Backup' });

export type BackupPart = z.infer<typeof backupPartSchema>;
export type Backup = z.infer<typeof backupSchema>;
