import { z } from 'zod';

import { cidSchema } from '../../shared/common.validation.js';

export const mediaBlobSchema = z
  .object({
    $type: z.literal('blob'),
    ref: z.object({ $link: cidSchema }),
    mimeType: z.string().max(100),
    size: z.int().positive(),
  })
  .meta({ id: 'MediaBlob', description: 'A blob reference. It expires unless a record uses it' });

export const mediaSizeSchema = z
  .object({ width: z.int().nonnegative(), height: z.int().nonnegative() })
  .meta({ id: 'MediaSize', description: 'In pixels. 0 means unknown' });

const mediaPurposeSchema = z.enum(['post', 'avatar', 'banner']).meta({ id: 'MediaPurpose' });

export const uploadQuerySchema = z.object({ purpose: mediaPurposeSchema.default('post') });

const uploadedImageSchema = z
  .object({ type: z.literal('image'), blob: mediaBlobSchema, aspectRatio: mediaSizeSchema })
  .meta({ id: 'UploadedImage' });

const uploadedVideoSchema = z
  .object({ type: z.literal('video'), jobId: z.string(), aspectRatio: mediaSizeSchema.optional() })
  .meta({ id: 'UploadedVideo' });

export const mediaUploadSchema = z
  .union([uploadedImageSchema, uploadedVideoSchema])
  .meta({ id: 'MediaUpload' });

export const videoJobParamsSchema = z.object({ jobId: z.string().min(1).max(256) });

export const videoJobSchema = z
  .object({
    progress: z.number().min(0).max(1),
    blob: mediaBlobSchema.optional().describe('Present once the job is complete'),
  })
  .meta({ id: 'VideoJob' });

export type MediaBlob = z.infer<typeof mediaBlobSchema>;
export type MediaSize = z.infer<typeof mediaSizeSchema>;
export type MediaPurpose = z.infer<typeof mediaPurposeSchema>;
export type UploadedImage = z.infer<typeof uploadedImageSchema>;
export type MediaUpload = z.infer<typeof mediaUploadSchema>;
export type VideoJob = z.infer<typeof videoJobSchema>;
