import { z } from 'zod';

import { atUriSchema, timestampSchema } from '../../shared/common.validation.js';

const archiveFormatSchema = z.enum(['html', 'image']).meta({ id: 'ArchiveFormat' });

export const archiveParamsSchema = z.object({ id: z.string() });
export const archiveFileParamsSchema = archiveParamsSchema.extend({
  fileName: z.string().regex(/^[\w-]+\.\w+$/),
});

export const archiveRequestSchema = z
  .object({
    rootUri: atUriSchema.describe('The post to archive, with its parents and its replies'),
    format: archiveFormatSchema,
  })
  .meta({ id: 'ArchiveRequest' });

export const archiveSchema = z
  .object({
    id: z.string(),
    url: z.string().describe('Public address of the page or the image'),
    rootUri: z.string(),
    format: archiveFormatSchema,
    authorName: z.string(),
    text: z.string().describe('Text of the post at rootUri'),
    postCount: z.number(),
    isTruncated: z.boolean().describe('The thread has more posts than the format holds'),
    missingImageCount: z.number().describe('Images that could not be copied'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ThreadArchive' });

export const archiveListSchema = z
  .object({ items: z.array(archiveSchema) })
  .meta({ id: 'ThreadArchiveList' });

export type ArchiveFormat = z.infer<typeof archiveFormatSchema>;
export type ArchiveRequest = z.infer<typeof archiveRequestSchema>;
export type Archive = z.infer<typeof archiveSchema>;
export type ArchiveList = z.infer<typeof archiveListSchema>;
