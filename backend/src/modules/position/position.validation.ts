import { z } from 'zod';

import { atUriSchema, didSchema, timestampSchema } from '../../shared/common.validation.js';

const MAX_OFFSET_PX = 100_000;

export const positionParamsSchema = z.object({ feedKey: z.literal('following') });

export const positionSchema = z
  .object({
    postUri: atUriSchema,
    reposterDid: didSchema.optional(),
    sortedAt: timestampSchema,
    offsetPx: z
      .int()
      .min(-MAX_OFFSET_PX)
      .max(MAX_OFFSET_PX)
      .describe('Distance from the top of the item down to the top of the viewport'),
    updatedAt: timestampSchema.describe("Time of the scroll, on the server's clock"),
    deviceId: z.string().min(1).max(100),
    deviceType: z.enum(['phone', 'tablet']),
  })
  .meta({ id: 'TimelinePosition' });

export type Position = z.infer<typeof positionSchema>;
