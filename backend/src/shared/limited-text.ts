import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

const MAX_BYTES_PER_GRAPHEME = 10;

/** The network limits a text to a count of graphemes, and to ten times as many UTF-8 bytes. */
export function buildLimitedTextSchema(maxGraphemeCount: number): z.ZodString {
  const maxByteCount = maxGraphemeCount * MAX_BYTES_PER_GRAPHEME;
  return z
    .string()
    .trim()
    .refine(
      (text) => Buffer.byteLength(text) <= maxByteCount && countGraphemes(text) <= maxGraphemeCount,
      `Expected at most ${maxGraphemeCount} graphemes and ${maxByteCount} UTF-8 bytes`,
    );
}
