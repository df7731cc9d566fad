import { z } from 'zod';

const MAX_HANDLE_LENGTH = 253;

export const handleParamsSchema = z.object({ handle: z.string().max(MAX_HANDLE_LENGTH) });
export const shortLinkParamsSchema = z.object({ code: z.string().regex(/^[\w-]{1,64}$/) });

export const resolvedHandleSchema = z.object({ did: z.string() }).meta({ id: 'ResolvedHandle' });
export const resolvedShortLinkSchema = z
  .object({ url: z.string() })
  .meta({ id: 'ResolvedShortLink' });

export type ResolvedHandle = z.infer<typeof resolvedHandleSchema>;
export type ResolvedShortLink = z.infer<typeof resolvedShortLinkSchema>;
