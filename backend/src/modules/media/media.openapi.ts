import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeOperation } from '../../shared/openapi-operation.js';
import {
  mediaUploadSchema,
  uploadQuerySchema,
  videoJobParamsSchema,
  videoJobSchema,
} from './media.validation.js';

const uploadFormSchema = z.object({ file: z.string().meta({ format: 'binary' }) });

export const mediaPaths: ZodOpenApiPathsObject = {
  '/media': {
    post: {
      ...describeOperation({
        operationId: 'uploadMedia',
        summary: 'Store an image as a blob, or start the job that processes a video or a GIF',
        query: uploadQuerySchema,
        response: mediaUploadSchema,
      }),
      requestBody: {
        required: true,
        content: { 'multipart/form-data': { schema: uploadFormSchema } },
      },
    },
  },
  '/media/jobs/{jobId}': {
    get: describeOperation({
      operationId: 'getVideoJob',
      summary: 'Read the progress of a video job, and its blob once complete',
      params: videoJobParamsSchema,
      response: videoJobSchema,
    }),
  },
};
