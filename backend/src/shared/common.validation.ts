import { isAtIdentifierString, isAtUriString, isCidString, isDidString } from '@atproto/lex';
import { z } from 'zod';

const MAX_CURSOR_LENGTH = 8000;

export const didSchema = z.string().refine(isDidString, 'Expected a DID');
export const atUriSchema = z.string().refine(isAtUriString, 'Expected an at:// URI');
export const cidSchema = z.string().refine(isCidString, 'Expected a CID');
export const handleOrDidSchema = z
  .string()
  .refine(isAtIdentifierString, 'Expected a handle or a DID');

/** UTC, as written by `Date.prototype.toISOString`. */
export const timestampSchema = z.iso.datetime();

export const cursorSchema = z.string().min(1).max(MAX_CURSOR_LENGTH);
export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });

export function buildPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; cursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), cursor: z.string().optional() });
}
