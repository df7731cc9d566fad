import { isAtIdentifierString, isAtUriString, isDidString } from '@atproto/lex';
import { z } from 'zod';

const MAX_CURSOR_LENGTH = 8000;

export const didSchema = z.string().refine(isDidString, 'Expected a DID');
export const atUriSchema = z.string().refine(isAtUriString, 'Expected an at:// URI');
export const handleOrDidSchema = z
  .string()
  .refine(isAtIdentifierString, 'Expected a handle or a DID');

/** UTC, as written by `Date.prototype.toISOString`. */
export const timestampSchema = z.iso.datetime();

export const cursorSchema = z.string().min(1).max(MAX_CURSOR_LENGTH);
export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });
