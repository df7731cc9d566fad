import { z } from 'zod';

export const textSegmentSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('text'), text: z.string() }),
    z.object({ type: z.literal('link'), text: z.string(), uri: z.string() }),
    z.object({
      type: z.literal('mention'),
      text: z.string(),
      did: z.string().optional().describe('In a request, resolved from `text` when omitted'),
    }),
    z.object({ type: z.literal('tag'), text: z.string(), tag: z.string() }),
  ])
  .meta({ id: 'TextSegment' });

export type TextSegment = z.infer<typeof textSegmentSchema>;
