import { z } from 'zod';

import { atUriSchema, cidSchema } from '../../shared/common.validation.js';

const POST_URI_PATTERN = /^at:\/\/did:[^/]+\/app\.bsky\.feed\.post\/[\w.:~-]+$/;

export const postParamsSchema = z.object({
  postUri: atUriSchema.refine(
    (uri) => POST_URI_PATTERN.test(uri),
    'Expected the URI of a post, with its author named by DID',
  ),
});

export const postVersionSchema = z.object({ cid: cidSchema }).meta({ id: 'PostVersion' });

export const engagementParamsSchema = postParamsSchema.extend({
  engagementType: z.enum(['like', 'repost']),
});

export const engagementSchema = z.object({ recordUri: z.string() }).meta({ id: 'Engagement' });

export const engagementQuerySchema = z.object({
  recordUri: atUriSchema
    .optional()
    .describe('The record to delete, for the time before the network has indexed it'),
});

export type EngagementParams = z.infer<typeof engagementParamsSchema>;
export type Engagement = z.infer<typeof engagementSchema>;
